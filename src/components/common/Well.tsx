import {StyleSheet, View, type ViewProps} from 'react-native';
import {RADIUS, SPACE} from '../../config/scales';
import {useLook} from '../../hooks/useLook';

/** A sunken panel inside a card. */
export function Well({style, ...rest}: ViewProps) {
  const {palette} = useLook();
  return (
    <View
      style={[styles.well, {backgroundColor: palette.well}, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  well: {
    alignSelf: 'stretch',
    borderRadius: RADIUS.well,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
  },
});
