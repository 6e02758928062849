import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {STAR_GAP_MS} from '../../config/motion';
import {MAX_STARS} from '../../config/rules';
import {useClips} from '../../hooks/useClips';
import {useLook} from '../../hooks/useLook';
import {times} from '../../utils/lists';
import {Icon} from '../common/Icon';
import {PopIn} from '../feedback/PopIn';

const delayOf = (index: number) => (index + 1) * STAR_GAP_MS;

interface LandingStarsProps {
  count: number;
}

export function LandingStars({count}: LandingStarsProps) {
  const {t} = useTranslation();
  const {isShort} = useLook();
  const play = useClips();
  useEffect(() => {
    const chimes = times(count, i =>
      setTimeout(() => play('star'), delayOf(i)),
    );
    return () => chimes.forEach(chime => clearTimeout(chime));
  }, [count, play]);

  return (
    <View
      testID="result-stars"
      accessible
      role="img"
      aria-label={t('common.stars', {n: count})}
      style={styles.row}>
      {times(MAX_STARS, i => {
        const size = (isShort ? 40 : 56) * (i === 1 ? 1.25 : 1);
        return i < count ? (
          <PopIn key={i} from={2.2} delay={delayOf(i)}>
            <Icon name="star" tone="star" size={size} />
          </PopIn>
        ) : (
          <Icon key={i} name="star-outline" tone="inkSoft" size={size} />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-end'},
});
