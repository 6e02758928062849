import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {TECHNIQUE_IDS} from '../../types/curriculum';
import type {Progress} from '../../types/records';
import {upNext} from '../../utils/advice';
import {ALL_STARS, starCount} from '../../utils/progress';
import {Heading} from '../common/Heading';
import {Icon} from '../common/Icon';
import {shapes} from '../common/surfaces';
import {Text} from '../common/Text';
import {LongList} from '../layout/LongList';
import {ProgressRow} from './ProgressRow';

interface TechniqueListProps {
  progress: Progress;
}

export const TechniqueList = memo(function Techniques({
  progress,
}: TechniqueListProps) {
  const {t} = useTranslation();
  const next = upNext(progress);
  const tally = {n: starCount(progress), total: ALL_STARS};
  return (
    <>
      <View style={shapes.row}>
        <Heading style={shapes.fill}>{t('home.techniques')}</Heading>
        <Icon name="star" tone="star" size={20} />
        <Text
          role="img"
          aria-label={t('home.starsWon', tally)}
          weight="medium"
          fixed>
          {t('common.outOf', tally)}
        </Text>
      </View>
      <LongList>
        {TECHNIQUE_IDS.map(id => (
          <ProgressRow key={id} isNext={id === next} {...progress[id]} />
        ))}
      </LongList>
    </>
  );
});
