import {View} from 'react-native';
import {observable} from '../../src/utils/observable';
import {standInAdverts} from './adverts';
import {memoryStorage} from './memoryStorage';
import {standInReminders} from './reminders';

/** Every service that the app needs, with handles for a test to pull. */
export function standInPhone(changed) {
  let serial = 0;
  const phone = {
    time: Date.parse('2027-01-07T10:00'),
    inForeground: observable(true),
    announced: [],
    played: [],
    areClipsLoaded: false,

    storage: memoryStorage(),
    reminders: standInReminders(),
    ads: standInAdverts(),
    sounds: {
      load: () => (phone.areClipsLoaded = true),
      release: () => (phone.areClipsLoaded = false),
      play: clip => phone.played.push(clip),
    },
    now: () => phone.time,
    newId: () => `id-${++serial}`,
    newSeed: () => ++serial,
    preferredLanguages: () => ['en'],
    onForegroundChange: listener =>
      phone.inForeground.subscribe(() => listener(phone.inForeground.get())),
    announce: text => phone.announced.push(text),
    Gradient: props => <View testID="gradient" {...props} />,
    initialMetrics: {
      frame: {x: 0, y: 0, width: 390, height: 844},
      insets: {top: 47, right: 0, bottom: 34, left: 0},
    },
    nativeDriver: true,
    ...changed,
  };
  return phone;
}
