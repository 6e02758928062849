import {act} from '@testing-library/react-native';
import {StatusBar} from 'react-native';
import {PALETTES} from '../../src/config/palettes';
import {changeSettings} from '../../src/utils/learner';
import {
  comeBackAt,
  control,
  hasControl,
  launch,
  openTechnique,
  press,
  screen,
  wait,
} from '../support/app';
import {dailies, passes, storageAfter} from '../support/learners';

const REFUSAL = 'Notifications are turned off';

test('the reminder is off until it is asked for, and takes the chosen time', async () => {
  const {reminders} = await launch();
  expect(reminders.calls).not.toContain('requestPermission');
  await press('Settings', 'Daily reminder');
  expect(reminders.scheduled).toMatchObject({time: '19:00', skipToday: false});
  await press(
    'Reminder time',
    'One hour earlier',
    'Five minutes earlier',
    'Done',
  );
  expect(reminders.scheduled.time).toBe('18:55');
  await press('Daily reminder');
  expect(reminders.scheduled).toBeNull();
});

test('a refusal turns the toggle off, and the note leads to system settings', async () => {
  const {reminders} = await launch();
  reminders.isAllowed = false;
  await press('Settings', 'Daily reminder', 'Open system settings');
  expect(control('Daily reminder')).not.toBeChecked();
  expect(screen.getByText(REFUSAL)).toBeVisible();
  expect(reminders.calls.at(-1)).toBe('openSystemSettings');
});

test('permission that is withdrawn later is noticed on coming back', async () => {
  const phone = await launch();
  await press('Settings', 'Daily reminder');
  phone.reminders.isAllowed = false;
  await comeBackAt(phone.time);
  expect(control('Daily reminder')).not.toBeChecked();
  expect(screen.getByText(REFUSAL)).toBeVisible();
});

test('once the daily is done, the reminder waits for tomorrow', async () => {
  const {reminders} = await launch({
    storage: storageAfter(passes(1), changeSettings({reminderOn: true})),
  });
  await press('Daily Challenge');
  await wait(120_000);
  expect(reminders.scheduled.skipToday).toBe(true);
  await comeBackAt('2027-01-08T08:00');
  expect(reminders.scheduled.skipToday).toBe(false);
});

test('Dark is the only theme ever drawn at launch, and the status bar follows', async () => {
  const skies = new Set();
  const Gradient = ({top}) => skies.add(top) && null;
  await launch({
    Gradient,
    storage: storageAfter(changeSettings({theme: 'dark'})),
  });
  const barStyle = () => screen.UNSAFE_getByType(StatusBar).props.barStyle;
  expect([...skies, barStyle()]).toEqual([
    PALETTES.dark.skyTop,
    'light-content',
  ]);
  await press('Settings', 'Sepia');
  expect(barStyle()).toBe('dark-content');
});

test('clips are let go while the app is in the background', async () => {
  const phone = await launch();
  for (const inForeground of [false, true]) {
    await act(async () => phone.inForeground.set(inForeground));
    expect(phone.areClipsLoaded).toBe(inForeground);
  }
});

test('the language follows the phone, in dates and decimals too', async () => {
  const storage = storageAfter(passes(1), dailies('2026-12-24'));
  await launch({storage, preferredLanguages: () => ['fr', 'de-AT', 'en']});
  await openTechnique(1);
  expect(hasControl('Zeit im Schnitt: 4,0 s')).toBe(true);
  await press('Zurückgehen', 'Statistik');
  expect(hasControl(/24\. Dez\.: 9$/)).toBe(true);
});

test('the picker changes the language, for the reminder too, and back', async () => {
  const {reminders} = await launch();
  await press('Settings', 'Daily reminder', 'Language', 'Español');
  expect(reminders.scheduled.title).toBe('¿Unos minutos de Headsum?');
  await press('Idioma', 'El de este dispositivo');
  expect(screen.getByText('Settings')).toBeVisible();
});

test('About gives the version, what is stored and the licences', async () => {
  await launch();
  await press('Settings', 'About');
  expect(screen.getByText('Headsum, version 1.0.0')).toBeVisible();
  expect(screen.getByText(/They stay on this device/)).toBeVisible();
  await press('Fredoka');
  expect(screen.getByText(/PERMISSION & CONDITIONS/)).toBeVisible();
});
