import type {ComponentProps} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLook} from '../../hooks/useLook';
import {Button} from './Button';

interface ButtonRowProps {
  buttons: ComponentProps<typeof Button>[];
}

/** Buttons side by side. One whose label does not fit moves to the next line. */
export function ButtonRow({buttons}: ButtonRowProps) {
  const {gap} = useLook();
  return (
    <View style={[styles.row, {gap}]}>
      {buttons.map((button, i) => (
        <Button key={i} style={styles.button} {...button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap'},
  button: {flexGrow: 1, flexShrink: 1, minWidth: '28%'},
});
