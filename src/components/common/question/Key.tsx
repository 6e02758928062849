import {memo, useEffect, useMemo, useRef} from 'react';
import {
  Animated,
  Pressable,
  StyleSheet,
  useAnimatedValue,
  type GestureResponderEvent,
  type View,
} from 'react-native';
import type {IconName} from '../../../config/icons';
import {DURATIONS} from '../../../config/motion';
import {BORDER, RADIUS} from '../../../config/scales';
import {useLook} from '../../../hooks/useLook';
import {useServices} from '../../../hooks/useServices';
import type {PadKey} from '../../../types/keys';
import {fontToFit} from '../../../utils/sizes';
import {Icon} from '../Icon';
import {shapes, surface} from '../surfaces';
import {Text} from '../Text';
import type {Fingers, TouchTarget} from './fingers';

const PRESSED_SHADE = 0.22;

/** For a mouse, a keyboard or a screen reader. A finger has acted already. */
const unlessFinger = (act: () => void) => (event?: GestureResponderEvent) =>
  event?.nativeEvent?.changedTouches || act();

export interface KeyProps {
  name: PadKey;
  label: string;
  /** What is written on it, if not its label. */
  face?: string;
  icon?: IconName;
  /** It only looks idle: a key is never blocked while a render catches up. */
  isIdle?: boolean;
  fingers: Fingers;
  onKey(key: PadKey): void;
}

export const Key = memo(function PadButton({
  name,
  label,
  face = label,
  icon,
  isIdle,
  fingers,
  onKey,
}: KeyProps) {
  const {palette, keyHeight, paneWidth, zoom} = useLook();
  const {nativeDriver} = useServices();
  const view = useRef<View>(null);
  const shade = useAnimatedValue(0);
  const target = useMemo<TouchTarget>(
    () => ({
      holds({pageX, pageY}) {
        const {left, right, top, bottom} =
          view.current!.getBoundingClientRect();
        return (
          pageX >= left && pageX <= right && pageY >= top && pageY <= bottom
        );
      },
      press() {
        shade.setValue(PRESSED_SHADE);
        onKey(name);
      },
      // It lingers, or a tap that lands and lifts within one frame would not show.
      release: () =>
        Animated.timing(shade, {
          toValue: 0,
          delay: DURATIONS.keyLinger,
          duration: 0,
          useNativeDriver: nativeDriver,
        }).start(),
    }),
    [shade, name, onKey, nativeDriver],
  );
  useEffect(() => fingers.register(target), [fingers, target]);

  const isMain = name === 'enter';
  const room = paneWidth / 3 - (icon ? 30 : 6);
  return (
    <Pressable
      ref={view}
      role="button"
      aria-label={label}
      aria-disabled={isIdle}
      testID={`key-${name}`}
      onTouchStart={event => fingers.land(event, target)}
      onTouchEnd={fingers.lift}
      onTouchCancel={fingers.lift}
      onPressIn={unlessFinger(() => shade.setValue(PRESSED_SHADE))}
      onPressOut={unlessFinger(target.release)}
      onPress={unlessFinger(() => onKey(name))}
      style={[
        shapes.raised,
        shapes.centred,
        styles.key,
        surface(palette, isMain),
        {height: keyHeight},
      ]}>
      <Animated.View
        style={[styles.shade, {backgroundColor: palette.ink, opacity: shade}]}
      />
      {icon && <Icon name={icon} tone="ink" size={face ? 20 : 26} />}
      {face !== '' && (
        <Text
          weight="bold"
          selectable={false}
          numberOfLines={1}
          tone={isMain ? 'onAction' : isIdle ? 'inkSoft' : 'ink'}
          size={
            face.length === 1 ? 26 * zoom : fontToFit(face, room, 18 * zoom)
          }>
          {face}
        </Text>
      )}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  key: {flex: 1, flexDirection: 'row', gap: 2},
  shade: {...StyleSheet.absoluteFill, borderRadius: RADIUS.button - BORDER},
});
