import type {GestureResponderEvent, NativeTouchEvent} from 'react-native';

export interface TouchTarget {
  holds(touch: NativeTouchEvent): boolean;
  press(): void;
  release(): void;
}

/**
 * Sends each finger to its key the moment that it lands. A Pressable waits for
 * the lift and follows one finger only, which loses a quick second thumb.
 */
export function createFingers() {
  const targets = new Set<TouchTarget>();
  const held = new Map<NativeTouchEvent['identifier'], TouchTarget>();

  return {
    register(target: TouchTarget) {
      targets.add(target);
      return () => {
        targets.delete(target);
      };
    },

    land({nativeEvent}: GestureResponderEvent, receiver: TouchTarget) {
      const isAlone = nativeEvent.touches.length === 1;
      if (isAlone) {
        held.forEach(target => target.release());
        held.clear();
      }
      for (const touch of Array.from(nativeEvent.changedTouches)) {
        // Android reports every finger to the key that the first one touched.
        const target = isAlone
          ? receiver
          : [...targets].find(key => key.holds(touch));
        if (target && !held.has(touch.identifier)) {
          held.set(touch.identifier, target);
          target.press();
        }
      }
    },

    lift(event: GestureResponderEvent) {
      // The touch has been dealt with, so no click is to follow it.
      if (event.cancelable) {
        event.preventDefault();
      }
      for (const {identifier} of Array.from(event.nativeEvent.changedTouches)) {
        held.get(identifier)?.release();
        held.delete(identifier);
      }
    },
  };
}

export type Fingers = ReturnType<typeof createFingers>;
