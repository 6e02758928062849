import {useEffect, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {TAP_GUARD_MS} from '../../config/motion';
import {shapes} from '../common/surfaces';

interface TapGuardProps {
  children: ReactNode;
}

/** For a screen that replaces the keypad: a tap meant for a key presses nothing. */
export function TapGuard({children}: TapGuardProps) {
  const [isGuarded, setIsGuarded] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsGuarded(false), TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View style={shapes.fill}>
      {children}
      {isGuarded && (
        <View
          testID="tap-guard"
          collapsable={false}
          onStartShouldSetResponder={() => true}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
