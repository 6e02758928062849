import {Platform} from 'react-native';
import Sound from 'react-native-sound';
import {createClipPlayer} from '../../src/device/clipPlayer';
import {CLIPS} from '../../src/types/services';

jest.mock('react-native-sound', () => {
  const Clip = jest.fn(function (file, folder, onLoad) {
    Object.assign(this, {
      onLoad,
      play: jest.fn(),
      stop: jest.fn(),
      release: jest.fn(),
    });
  });
  return Object.assign(Clip, {MAIN_BUNDLE: 'bundle', setCategory: jest.fn()});
});

async function loading() {
  jest.clearAllMocks();
  const player = createClipPlayer();
  player.load();
  await new Promise(setImmediate);
  return [player, ...Sound.mock.instances];
}

test.each([
  ['ios', false],
  ['android', true],
])('on %s the clips mix with music', async (os, mixes) => {
  jest.replaceProperty(Platform, 'OS', os);
  await loading();
  expect(Sound.setCategory.mock.calls).toEqual([['Ambient', mixes]]);
  expect(Sound.setCategory.mock.invocationCallOrder[0]).toBeLessThan(
    Sound.mock.invocationCallOrder[0],
  );
  expect(Sound.mock.calls).toEqual(
    CLIPS.map(clip => [`${clip}.wav`, 'bundle', expect.any(Function)]),
  );
});

test('a clip stops before it plays, and one that failed to load is just silent', async () => {
  const [player, right, wrong] = await loading();
  right.onLoad(null);
  wrong.onLoad({message: 'resource not found'});
  player.play('wrong');
  player.play('right');
  expect(wrong.stop).not.toHaveBeenCalled();
  expect(right.play).not.toHaveBeenCalled();
  right.stop.mock.calls[0][0]();
  expect(right.play).toHaveBeenCalled();
});

test('release lets go of every clip, even one that is still loading', async () => {
  const [player, right, wrong] = await loading();
  right.onLoad(null);
  player.release();
  wrong.onLoad(null);
  player.play('right');
  expect(
    [right.release, wrong.release, right.stop].map(
      call => call.mock.calls.length,
    ),
  ).toEqual([1, 1, 0]);
});

test('a library that throws costs nothing but the sound', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  Sound.setCategory.mockImplementationOnce(() => {
    throw new Error('Not linked');
  });
  const [player] = await loading();
  expect(() => player.play('right')).not.toThrow();
  expect(warn).toHaveBeenCalledTimes(1);
});
