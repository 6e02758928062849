import {StyleSheet, View} from 'react-native';
import type {IconName} from '../../config/icons';
import {RADIUS} from '../../config/scales';
import {useLook} from '../../hooks/useLook';
import {Icon} from './Icon';
import {ListRow, type ListRowProps} from './ListRow';
import {shapes} from './surfaces';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'detail' | 'style'
> {
  icon: IconName;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, which makes a far larger target than the toggle. */
export function SwitchRow({icon, isOn, onChange, ...rest}: SwitchRowProps) {
  const {palette} = useLook();
  const track = isOn
    ? {backgroundColor: palette.action, borderColor: palette.action}
    : {backgroundColor: palette.well, borderColor: palette.inkSoft};
  const thumb = {backgroundColor: isOn ? palette.onAction : palette.inkSoft};
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      lead={<Icon name={icon} />}
      end={
        <View style={[shapes.round, styles.track, isOn && styles.on, track]}>
          <View style={[styles.thumb, thumb]} />
        </View>
      }
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  track: {width: 52, padding: 2},
  on: {alignItems: 'flex-end'},
  thumb: {width: 22, height: 22, borderRadius: RADIUS.round},
});
