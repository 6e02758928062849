import {AccessibilityInfo} from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import {getLocales} from 'react-native-localize';
import {initialWindowMetrics} from 'react-native-safe-area-context';
import type {GradientProps, Services} from '../types/services';
import {createClipPlayer} from './clipPlayer';
import {noAdverts} from './noAdverts';
import {notifeeReminders} from './reminders';
import {deviceStorage} from './storage';
import {systemServices} from './system';

function Gradient({top, bottom, style}: GradientProps) {
  return <LinearGradient colors={[top, bottom]} style={style} />;
}

export const phoneServices: Services = {
  ...systemServices,
  storage: deviceStorage,
  sounds: createClipPlayer(),
  reminders: notifeeReminders,
  ads: noAdverts,
  preferredLanguages: () => getLocales().map(locale => locale.languageCode),
  announce: text =>
    AccessibilityInfo.announceForAccessibilityWithOptions(text, {queue: true}),
  Gradient,
  initialMetrics: initialWindowMetrics,
  nativeDriver: true,
};
