import {useNavigation} from '@react-navigation/native';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {RoundButton} from '../common/RoundButton';
import {shapes} from '../common/surfaces';
import {Text} from '../common/Text';
import {SaveWarning} from '../feedback/SaveWarning';

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Turns the way back into a cross with this name. */
  quitLabel?: string;
  children?: ReactNode;
}

export const Header = memo(function TitleBar({
  title,
  subtitle,
  quitLabel,
  children,
}: HeaderProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isLong = title.length > (children ? 14 : 22);
  return (
    <>
      <View style={shapes.row}>
        <RoundButton
          icon={quitLabel ? 'close' : 'chevron-left'}
          label={quitLabel ?? t('common.goBack')}
          onPress={() => navigation.isFocused() && navigation.goBack()}
        />
        <View style={shapes.fill}>
          <Text
            role="heading"
            size={isLong ? 'body' : 'lead'}
            weight="bold"
            fixed
            numberOfLines={2}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text size="small" tone="inkSoft" fixed numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
        {children}
      </View>
      <SaveWarning />
    </>
  );
});
