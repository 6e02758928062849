import {changeSettings} from '../../src/utils/learner';
import {
  answer,
  answerMany,
  comeBackAt,
  labelOf,
  launch,
  openTechnique,
  press,
  restart,
  screen,
  wait,
} from '../support/app';
import {passes, storageAfter} from '../support/learners';

const UNSAVED = "Couldn't save progress";

test('a failed write is shown, loses nothing, and is retried on leaving the app', async () => {
  const phone = await launch();
  phone.storage.failsToWrite = true;
  await openTechnique(1, 'Test');
  await answerMany();
  expect(screen.getByText(UNSAVED)).toBeVisible();
  await press('Back to technique', 'Go back');
  expect(labelOf('technique-row-1')).toContain('3 of 3 stars');

  phone.storage.failsToWrite = false;
  await comeBackAt(phone.time);
  expect(screen.queryByText(UNSAVED)).toBeNull();
  expect(phone.storage.writes).toEqual([
    ['attempts', 'awards', 'progress', 'runs'],
  ]);
});

test('after a failed read nothing is written, and stored progress then wins', async () => {
  const storage = storageAfter(passes(2), changeSettings({reminderOn: true}));
  storage.failsToRead = true;
  const {reminders} = await launch({storage});
  await wait(1000);
  await press('Try again');
  await wait(1000);
  await press('Continue without saving');
  await openTechnique(1, 'Practise');
  await answer();
  expect(screen.getByText('Progress is not being saved')).toBeVisible();
  await press(
    'Go back',
    'Go back',
    'Settings',
    'Dark',
    'Reset all progress',
    'Reset',
  );
  expect(screen.getByText("Couldn't reset progress")).toBeVisible();
  expect([storage.writes, reminders.calls]).toEqual([[], []]);

  storage.failsToRead = false;
  await press('Cancel', 'Go back', 'Go back to my saved progress');
  expect(labelOf('technique-row-2')).toContain('2 of 3 stars');
});

test('damage is reported once', async () => {
  const storage = storageAfter(passes(2));
  storage.documents.progress = 'null';
  await launch({storage});
  await press('OK');
  await restart();
  expect(screen.queryByText(/damaged/)).toBeNull();
  expect(labelOf('technique-row-3')).toContain('test unlocked');
});

test('a newer document asks for an update, and only Reset replaces it', async () => {
  const storage = storageAfter(passes(2));
  storage.documents.runs = '{"version":2,"rows":[]}';
  await launch({storage});
  expect(screen.getByText('Please update Headsum')).toBeVisible();
  await press('Continue without saving', 'Settings', 'Dark');
  expect(storage.writes).toEqual([]);
  await press('Reset all progress', 'Reset');
  expect(storage.documents.runs).toBe('{"version":1,"data":[]}');
});

test('a render error leads to a recovery screen, with progress intact', async () => {
  const reported = jest.spyOn(console, 'error').mockImplementation(() => {});
  // Only Settings draws the dark sky while the theme is Light.
  function Gradient({top}) {
    if (top === '#241A5C') {
      throw new Error('Cannot draw');
    }
    return null;
  }
  const phone = await launch({Gradient});
  phone.storage.failsToWrite = true;
  await openTechnique(1, 'Test');
  await answerMany();
  await press('Back to technique', 'Go back', 'Settings');
  expect(screen.getByText('Something went wrong')).toBeVisible();
  await press('Back to Home');
  expect(labelOf('technique-row-1')).toContain('3 of 3 stars');
  reported.mockRestore();
});
