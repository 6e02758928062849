import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Keyboard,
  StyleSheet,
  TextInput,
  View,
  type LayoutChangeEvent,
  type ScrollView,
} from 'react-native';
import {FONTS, RADIUS, SPACE, TEXT_SIZES} from '../../config/scales';
import {useLook} from '../../hooks/useLook';
import {spoken} from '../../i18n/questionText';
import {Button} from '../common/Button';
import {ButtonRow} from '../common/ButtonRow';
import {Card} from '../common/Card';
import {Heading} from '../common/Heading';
import {Text} from '../common/Text';
import {Header} from '../layout/Header';
import {Screen} from '../layout/Screen';
import {SumWays} from './SumWays';

const EXAMPLES = [
  '97 × 96',
  '85²',
  '1000 − 268',
  '527 ÷ 9',
  '48 × 125',
  '3x + 5 = 20',
];

export function MySumScreen() {
  const {t} = useTranslation();
  const {palette, zoom, target, gap, height} = useLook();
  const scroll = useRef<ScrollView>(null);
  const [typed, setTyped] = useState('');
  const [asked, setAsked] = useState<string | null>(null);

  function ask(text: string) {
    Keyboard.dismiss();
    setTyped(text);
    setAsked(text);
  }
  function bringIntoView({nativeEvent}: LayoutChangeEvent) {
    scroll.current?.scrollTo({
      y: Math.max(0, nativeEvent.layout.y - height / 3),
      animated: false,
    });
  }
  const field = {
    color: palette.ink,
    backgroundColor: palette.well,
    borderColor: palette.action,
    fontSize: TEXT_SIZES.title * zoom,
    minHeight: target + SPACE.m,
  };

  return (
    <Screen header={<Header title={t('mySum.title')} />} scrollRef={scroll}>
      <Card>
        <Text weight="medium">{t('mySum.label')}</Text>
        <TextInput
          aria-label={t('mySum.label')}
          value={typed}
          onChangeText={text => {
            setTyped(text);
            setAsked(null);
          }}
          onSubmitEditing={() => ask(typed)}
          keyboardType="numbers-and-punctuation"
          enterKeyHint="go"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          allowFontScaling={false}
          style={[styles.field, field]}
        />
        <Text size="small" tone="inkSoft">
          {t('mySum.help')}
        </Text>
        <Button
          kind="main"
          label={t('mySum.solve')}
          onPress={() => ask(typed)}
        />
      </Card>

      {asked !== null && (
        <View key={asked} style={{gap}} onLayout={bringIntoView}>
          <SumWays typed={asked} />
        </View>
      )}
      <Heading>{t('mySum.tryOne')}</Heading>
      <ButtonRow
        buttons={EXAMPLES.map(label => ({
          label,
          'aria-label': spoken(t, label),
          onPress: () => ask(label),
        }))}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: {
    fontFamily: FONTS.bold,
    textAlign: 'center',
    borderWidth: 3,
    borderRadius: RADIUS.button,
    paddingHorizontal: SPACE.m,
  },
});
