import {StyleSheet, View} from 'react-native';
import type {IconName} from '../../config/icons';
import {RADIUS, SPACE} from '../../config/scales';
import {useLook} from '../../hooks/useLook';
import {Icon} from './Icon';
import {Springy, type SpringyProps} from './Springy';
import {shapes, surface} from './surfaces';
import {Text} from './Text';

const LABEL_TONES = {main: 'onAction', plain: 'ink', danger: 'bad'} as const;

interface ButtonProps extends SpringyProps {
  label: string;
  icon?: IconName;
  /** A few words pinned to its corner. */
  tag?: string;
  kind?: keyof typeof LABEL_TONES;
}

export function Button({
  label,
  icon,
  tag,
  kind = 'plain',
  style,
  ...rest
}: ButtonProps) {
  const {palette, target} = useLook();
  const isMain = kind === 'main';
  return (
    <Springy
      aria-label={tag ? `${label}, ${tag}` : label}
      style={[
        shapes.raised,
        styles.button,
        surface(palette, isMain),
        {minHeight: target + SPACE.xs},
        rest.disabled && styles.disabled,
        style,
      ]}
      {...rest}>
      {icon && (
        <Icon name={icon} size={20} tone={isMain ? 'onAction' : 'action'} />
      )}
      <Text
        weight="bold"
        tone={LABEL_TONES[kind]}
        centred
        style={shapes.shrink}>
        {label}
      </Text>
      {tag !== undefined && (
        <View style={[styles.tag, {backgroundColor: palette.second}]}>
          <Text size={13} weight="bold" tone="card">
            {tag}
          </Text>
        </View>
      )}
    </Springy>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.s,
    paddingVertical: SPACE.xs,
  },
  tag: {
    position: 'absolute',
    top: -9,
    right: SPACE.xs,
    paddingHorizontal: SPACE.s,
    borderRadius: RADIUS.round,
  },
  disabled: {opacity: 0.5},
});
