import type {ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {SPACE} from '../../config/scales';
import {useLook} from '../../hooks/useLook';
import {Springy} from './Springy';
import {shapes, surface} from './surfaces';

interface PillProps extends Pick<ViewProps, 'role' | 'testID'> {
  label: string;
  onPress?(): void;
  children: ReactNode;
}

/** A counter in a header, which may also be a button. */
export function Pill({label, onPress, ...rest}: PillProps) {
  const {palette, target} = useLook();
  const style = [shapes.round, styles.pill, surface(palette), {height: target}];
  return onPress ? (
    <Springy aria-label={label} onPress={onPress} style={style} {...rest} />
  ) : (
    <View accessible role="group" aria-label={label} style={style} {...rest} />
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.m,
  },
});
