import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useLook} from '../../hooks/useLook';
import {TECHNIQUES} from '../../techniques/catalogue';
import {wordingOf} from '../../techniques/wording';
import type {TechniqueProgress} from '../../types/records';
import type {Navigation} from '../../types/routes';
import {orderOf} from '../../utils/curriculum';
import {Icon} from '../common/Icon';
import {Stars} from '../common/Stars';
import {shapes} from '../common/surfaces';
import {TechniqueRow} from '../common/TechniqueRow';

interface ProgressRowProps extends TechniqueProgress {
  isNext: boolean;
}

export const ProgressRow = memo(function Row({
  techniqueId,
  bestStars,
  testUnlocked,
  isNext,
}: ProgressRowProps) {
  const {t} = useTranslation();
  const {navigate} = useNavigation<Navigation>();
  const {paneWidth} = useLook();
  const iconSize = paneWidth < 320 ? 16 : 20;
  const mark = isNext ? [t('home.upNext')] : [];
  const label = [
    t(`techniques.${techniqueId}.name`),
    t('common.stars', {n: bestStars}),
    t(testUnlocked ? 'home.unlocked' : 'home.locked'),
    ...mark,
  ];
  return (
    <TechniqueRow
      testID={`technique-row-${orderOf(techniqueId)}`}
      aria-label={label.join(', ')}
      techniqueId={techniqueId}
      detail={[...mark, wordingOf(TECHNIQUES[techniqueId].example).prompt].join(
        ' · ',
      )}
      isMarked={isNext}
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
});
