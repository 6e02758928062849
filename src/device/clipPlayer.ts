import {Platform} from 'react-native';
import type Sound from 'react-native-sound';
import {CLIPS, type Clip, type SoundPlayer} from '../types/services';

export function createClipPlayer(): SoundPlayer {
  let ready = new Map<Clip, Sound>();

  async function loadInto(shelf: Map<Clip, Sound>) {
    // Imported here because it throws when its native half is missing.
    const {default: Player} = await import('react-native-sound');
    // Ambient mixes with the learner's music, but Android has to be told so.
    Player.setCategory('Ambient', Platform.OS === 'android');
    for (const clip of CLIPS) {
      const sound = new Player(`${clip}.wav`, Player.MAIN_BUNDLE, error => {
        if (shelf !== ready) {
          sound.release();
        } else if (!error) {
          shelf.set(clip, sound);
        }
      });
    }
  }

  return {
    load() {
      loadInto(ready).catch(error => console.warn('No sound:', error));
    },
    play(clip) {
      const sound = ready.get(clip);
      // Android ignores play while the clip is still sounding.
      sound?.stop(() => sound.play());
    },
    release() {
      ready.forEach(sound => sound.release());
      ready = new Map();
    },
  };
}
