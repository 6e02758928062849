import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLook} from '../../hooks/useLook';
import {Backdrop} from './Backdrop';

interface FrameProps {
  children: ReactNode;
}

/** The sky, and on it a column that keeps clear of the system's bars. */
export function Frame({children}: FrameProps) {
  const {palette, gap, fullWidth: width} = useLook();
  const insets = useSafeAreaInsets();
  const sky = {
    backgroundColor: palette.skyTop,
    paddingTop: insets.top + gap,
    paddingBottom: insets.bottom + gap,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.sky, sky]}>
      <Backdrop />
      <View style={[styles.column, {width, gap}]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  sky: {flex: 1},
  column: {flex: 1, alignSelf: 'center'},
});
