import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {BORDER} from '../../../config/scales';
import {useLook} from '../../../hooks/useLook';
import {useSetting} from '../../../hooks/useSetting';
import type {Digit, ExtraKey, PadKey} from '../../../types/keys';
import {createFingers} from './fingers';
import {Key} from './Key';

const ONE_ON_TOP: Digit[][] = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const SEVEN_ON_TOP = [...ONE_ON_TOP].reverse();

export interface KeypadProps {
  /** Decides the bottom row: Hint, Skip and Check; Submit; or Skip alone. */
  mode: 'practice' | 'test' | 'sprint';
  extraKey?: ExtraKey;
  isOutOfHints?: boolean;
  onKey(key: PadKey): void;
}

export const Keypad = memo(function Keys({
  mode,
  extraKey,
  isOutOfHints,
  onKey,
}: KeypadProps) {
  const {t} = useTranslation();
  const {gap} = useLook();
  const [sevenOnTop] = useSetting('sevenOnTop');
  const [fingers] = useState(createFingers);
  const wiring = {fingers, onKey};
  const row = [styles.row, {gap}];

  return (
    <View style={{gap}}>
      {(sevenOnTop ? SEVEN_ON_TOP : ONE_ON_TOP).map(digits => (
        <View key={digits[0]} style={row}>
          {digits.map(digit => (
            <Key key={digit} name={digit} label={digit} {...wiring} />
          ))}
        </View>
      ))}
      <View style={row}>
        {extraKey ? (
          <Key
            name={extraKey}
            label={t(`keys.${extraKey}`)}
            face={extraKey === 'minus' ? '−' : undefined}
            {...wiring}
          />
        ) : (
          <View style={styles.noKey} />
        )}
        <Key name="0" label="0" {...wiring} />
        <Key
          name="delete"
          label={t('keys.delete')}
          face=""
          icon="backspace-outline"
          {...wiring}
        />
      </View>
      <View style={row}>
        {mode === 'practice' && (
          <Key
            name="hint"
            label={t('keys.hint')}
            icon="lightbulb-on-outline"
            isIdle={isOutOfHints}
            {...wiring}
          />
        )}
        {mode !== 'test' && (
          <Key name="skip" label={t('keys.skip')} {...wiring} />
        )}
        {mode !== 'sprint' && (
          <Key
            name="enter"
            label={t(mode === 'test' ? 'keys.submit' : 'keys.check')}
            {...wiring}
          />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  noKey: {flex: 1, marginHorizontal: BORDER},
});
