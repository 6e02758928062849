import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {PALETTES} from '../../config/palettes';
import {RADIUS, SPACE} from '../../config/scales';
import {useLook} from '../../hooks/useLook';
import {useServices} from '../../hooks/useServices';
import {useSetting} from '../../hooks/useSetting';
import {THEME_NAMES, type ThemeName} from '../../types/records';
import {Card} from '../common/Card';
import {Icon} from '../common/Icon';
import {Springy} from '../common/Springy';
import {shapes} from '../common/surfaces';
import {Text} from '../common/Text';
import {Wrap} from '../common/Wrap';

export function ThemePicker() {
  const {t} = useTranslation();
  const {Gradient} = useServices();
  const {zoom} = useLook();
  const [theme, setTheme] = useSetting('theme');

  function preview(name: ThemeName) {
    const {skyTop, skyBottom, action, edge} = PALETTES[name];
    const isChosen = name === theme;
    const swatch = {height: 76 * zoom, borderColor: isChosen ? action : edge};
    return (
      <Springy
        key={name}
        role="radio"
        aria-checked={isChosen}
        aria-label={t(`settings.themes.${name}`)}
        onPress={() => setTheme(name)}>
        <View style={[styles.swatch, shapes.centred, swatch]}>
          <Gradient
            top={skyTop}
            bottom={skyBottom}
            style={StyleSheet.absoluteFill}
          />
          {isChosen ? (
            <Icon name="check-circle" size={28} />
          ) : (
            <Text size="lead" weight="bold" fixed style={{color: action}}>
              ×11
            </Text>
          )}
        </View>
        <Text size="small" weight={isChosen ? 'bold' : 'regular'} centred>
          {t(`settings.themes.${name}`)}
        </Text>
      </Springy>
    );
  }

  return (
    <Card title={t('settings.theme')}>
      <View role="radiogroup" aria-label={t('settings.theme')}>
        <Wrap least={56}>{THEME_NAMES.map(preview)}</Wrap>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  swatch: {
    borderWidth: 3,
    borderRadius: RADIUS.button,
    overflow: 'hidden',
    marginBottom: SPACE.xs,
  },
});
