import {fireEvent} from '@testing-library/react-native';
import * as look from '../../src/hooks/useLook';
import {
  answer,
  launch,
  openTechnique,
  screen,
  textOf,
  type,
  wait,
} from '../support/app';

/** Every component that draws anything reads the look, so its callers are the renders. */
async function rendersDuring(action) {
  const names = new Set();
  const {useLook: real} = look;
  const spy = jest.spyOn(look, 'useLook').mockImplementation(() => {
    names.add(/at (\w+) \(.*src\/components/.exec(new Error().stack)[1]);
    return real();
  });
  await action();
  spy.mockRestore();
  return [...names].sort();
}

test.each(['Test', 'Practise'])(
  'in %s a key re-renders the entry only',
  async mode => {
    await launch();
    await openTechnique(1, mode);
    expect(await rendersDuring(() => type('12<'))).toEqual(['Text', 'Typed']);
  },
);

test('a tick re-renders the countdown only', async () => {
  await launch();
  await openTechnique(1, 'Test');
  expect(await rendersDuring(() => wait(1000))).toEqual([
    'Countdown',
    'Icon',
    'Meter',
    'Pill',
    'Text',
  ]);
});

test('a saved answer re-renders no key and no screen beneath', async () => {
  await launch();
  await openTechnique(1, 'Practise');
  const renders = await rendersDuring(answer);
  expect(renders).toContain('Prompt');
  expect(renders.filter(name => /Key|Home|Technique/.test(name))).toEqual([]);
});

test('a finger acts once, as it lands, even when Android reports it to another key', async () => {
  await launch();
  await openTechnique(1, 'Test');
  const keys = screen.getAllByTestId(/^key-/);
  keys.forEach((key, i) => {
    key.parent.instance.getBoundingClientRect = () => ({
      left: i * 10,
      right: i * 10 + 9,
      top: 0,
      bottom: 9,
    });
  });
  const eight = screen.getByTestId('key-8');
  const [onEight, onFive] = [75, 45].map((pageX, identifier) => ({
    identifier,
    pageX,
    pageY: 5,
  }));
  const touch = (name, changed, ...touches) =>
    fireEvent(eight, name, {nativeEvent: {changedTouches: [changed], touches}});

  touch('touchStart', onEight, onEight);
  touch('touchStart', onFive, onEight, onFive);
  expect(textOf('answer')).toBe('85');
  touch('touchEnd', onFive, onEight);
  touch('touchEnd', onEight);
  touch('press', onEight);
  expect(textOf('answer')).toBe('85');
});
