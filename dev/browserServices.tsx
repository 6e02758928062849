import {View, type ViewStyle} from 'react-native';
import {noAdverts} from '../src/device/noAdverts';
import {deviceStorage} from '../src/device/storage';
import {systemServices} from '../src/device/system';
import type {
  GradientProps,
  Reminders,
  Services,
  SoundPlayer,
} from '../src/types/services';
import {onHardwareKey} from './keyboard';

const silentSounds: SoundPlayer = {load() {}, play() {}, release() {}};

/** A page cannot wake itself, so this only lets the settings be tried. */
export function idleReminders(isAllowed: boolean): Reminders {
  return {
    requestPermission: async () => isAllowed,
    schedule: async () => (isAllowed ? 'scheduled' : 'refused'),
    async cancel() {},
    async openSystemSettings() {},
  };
}

function CssGradient({top, bottom, style}: GradientProps) {
  const sky = {backgroundImage: `linear-gradient(${top}, ${bottom})`};
  return <View style={[style, sky as ViewStyle]} />;
}

/** A new node is read out even when its words are the same as the last one's. */
function announce(text: string) {
  const message = Object.assign(document.createElement('div'), {
    role: 'img',
    ariaLabel: text,
  });
  document.getElementById('announcer')!.replaceChildren(message);
}

export function browserServices(root: HTMLElement): Services {
  return {
    ...systemServices,
    storage: deviceStorage,
    sounds: silentSounds,
    reminders: idleReminders(true),
    ads: noAdverts,
    preferredLanguages: () => [...navigator.languages],
    onLanguageChange: language => (document.documentElement.lang = language),
    announce,
    Gradient: CssGradient,
    initialMetrics: {
      frame: {x: 0, y: 0, width: root.clientWidth, height: root.clientHeight},
      insets: {top: 0, right: 0, bottom: 0, left: 0},
    },
    nativeDriver: false,
    onHardwareKey,
  };
}
