import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useLook} from '../../hooks/useLook';
import {TECHNIQUES} from '../../techniques/catalogue';
import {wordingOf} from '../../techniques/wording';
import {TECHNIQUE_IDS, type TechniqueId} from '../../types/curriculum';
import type {Progress} from '../../types/records';
import type {Navigation} from '../../types/routes';
import {upNext} from '../../utils/advice';
import {ALL_STARS, starCount} from '../../utils/progress';
import {Heading} from '../common/Heading';
import {Icon} from '../common/Icon';
import {Stars} from '../common/Stars';
import {shapes} from '../common/surfaces';
import {TechniqueRow} from '../common/TechniqueRow';
import {Text} from '../common/Text';

interface TechniqueListProps {
  progress: Progress;
}

export const TechniqueList = memo(function Techniques({
  progress,
}: TechniqueListProps) {
  const {t} = useTranslation();
  const {navigate} = useNavigation<Navigation>();
  const {paneWidth} = useLook();
  const next = upNext(progress);
  const tally = {n: starCount(progress), total: ALL_STARS};
  const iconSize = paneWidth < 320 ? 16 : 20;

  function row(techniqueId: TechniqueId, index: number) {
    const {bestStars, testUnlocked} = progress[techniqueId];
    const mark = techniqueId === next ? [t('home.upNext')] : [];
    const label = [
      t(`techniques.${techniqueId}.name`),
      t('common.stars', {n: bestStars}),
      t(testUnlocked ? 'home.unlocked' : 'home.locked'),
      ...mark,
    ];
    return (
      <TechniqueRow
        key={techniqueId}
        testID={`technique-row-${index + 1}`}
        aria-label={label.join(', ')}
        techniqueId={techniqueId}
        detail={[
          ...mark,
          wordingOf(TECHNIQUES[techniqueId].example).prompt,
        ].join(' · ')}
        isMarked={techniqueId === next}
        onPress={() => navigate('Technique', {techniqueId})}
        end={
          <View aria-hidden style={shapes.row}>
            <Stars count={bestStars} size={iconSize} />
            <Icon
              name={testUnlocked ? 'lock-open-variant-outline' : 'lock'}
              tone={testUnlocked ? 'good' : 'inkSoft'}
              size={iconSize}
            />
          </View>
        }
      />
    );
  }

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
      {TECHNIQUE_IDS.map(row)}
    </>
  );
});
