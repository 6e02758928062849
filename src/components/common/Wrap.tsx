import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLook} from '../../hooks/useLook';

interface WrapProps {
  /** The least width of a child, at the usual text size. */
  least: number;
  children: ReactNode;
}

/** Equal columns, which become fewer as the text grows. */
export function Wrap({least, children}: WrapProps) {
  const {gap, readerScale, zoom} = useLook();
  const flexBasis = least * readerScale * zoom;
  return (
    <View style={[styles.wrap, {gap}]}>
      {Children.map(
        children,
        child =>
          child && <View style={[styles.cell, {flexBasis}]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  wrap: {flexDirection: 'row', flexWrap: 'wrap'},
  cell: {flexGrow: 1, flexShrink: 1},
});
