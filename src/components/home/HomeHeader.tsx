import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useLook} from '../../hooks/useLook';
import type {Navigation} from '../../types/routes';
import {Icon} from '../common/Icon';
import {Pill} from '../common/Pill';
import {RoundButton} from '../common/RoundButton';
import {shapes} from '../common/surfaces';
import {Text} from '../common/Text';
import {SaveWarning} from '../feedback/SaveWarning';

interface HomeHeaderProps {
  streak: number;
}

export const HomeHeader = memo(function Masthead({streak}: HomeHeaderProps) {
  const {t} = useTranslation();
  const {navigate} = useNavigation<Navigation>();
  const {paneWidth, gap} = useLook();
  const name = {
    size: paneWidth < 340 ? 'lead' : 'title',
    weight: 'bold',
    fixed: true,
  } as const;
  return (
    <>
      <View style={[shapes.row, {gap}]}>
        <Text role="heading" numberOfLines={1} style={shapes.fill} {...name}>
          Head
          <Text tone="action" {...name}>
            sum
          </Text>
        </Text>
        <Pill testID="streak" label={t('common.streak', {count: streak})}>
          <Icon name="fire" tone={streak > 0 ? 'carry' : 'inkSoft'} size={20} />
          <Text weight="bold" fixed>
            {streak}
          </Text>
        </Pill>
        <RoundButton
          icon="chart-line"
          label={t('stats.title')}
          onPress={() => navigate('Stats')}
        />
        <RoundButton
          icon="cog"
          label={t('settings.title')}
          onPress={() => navigate('Settings')}
        />
      </View>
      <SaveWarning />
    </>
  );
});
