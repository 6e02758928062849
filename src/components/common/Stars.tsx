import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MAX_STARS} from '../../config/rules';
import {times} from '../../utils/lists';
import {Icon} from './Icon';

interface StarsProps {
  count: number;
  size?: number;
}

export function Stars({count, size = 20}: StarsProps) {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.stars', {n: count})}
      style={styles.row}>
      {times(MAX_STARS, i =>
        i < count ? (
          <Icon key={i} name="star" tone="star" size={size} />
        ) : (
          <Icon key={i} name="star-outline" tone="inkSoft" size={size} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({row: {flexDirection: 'row'}});
