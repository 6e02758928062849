import {PALETTES} from '../../src/config/palettes';
import {changeSettings} from '../../src/utils/learner';
import {standInAdverts} from '../standIns/adverts';
import {
  answer,
  answerMany,
  comeBackAt,
  hasControl,
  labelOf,
  launch,
  openTechnique,
  playDaily,
  press,
  restart,
  screen,
  wait,
} from '../support/app';
import {dailies, passes, storageAfter} from '../support/learners';

const sky = () =>
  screen.getAllByTestId('gradient', {includeHiddenElements: true})[0].props.top;

test('8. Same daily questions', async () => {
  await launch({storage: storageAfter(passes(1))});
  const first = await playDaily();
  await restart();
  expect(await playDaily()).toEqual(first);
  expect(first.filter(sum => /^10+ − \d+$/.test(sum))).toHaveLength(10);
});

test('9. Streak', async () => {
  await launch({storage: storageAfter(passes(1))});
  await playDaily({right: 0});
  await press('Home');
  await comeBackAt('2027-01-08T10:00');
  await playDaily();
  expect(screen.getByText('Streak: 2 days')).toBeVisible();
  await press('Home');

  await comeBackAt('2027-01-10T10:00');
  expect(labelOf('streak')).toBe('Streak: 0 days');
  await playDaily();
  expect(screen.getByText('Streak: 1 day')).toBeVisible();
  await press('Home', 'Stats');
  expect(hasControl('Current streak: 1')).toBe(true);
  expect(hasControl('Longest streak: 2')).toBe(true);
});

test('10. No adverts in tests', async () => {
  const {ads} = await launch({ads: standInAdverts('succeed')});
  const banner = () =>
    screen.queryByText('Banner advert', {includeHiddenElements: true});
  expect(banner()).toBeVisible();

  await openTechnique(1, 'Test');
  expect(banner()).toBeNull();
  await answerMany();
  await wait(5000);
  expect([ads.requests, banner()]).toEqual([0, null]);

  await press('Back to technique');
  expect(ads.shown).toBe(1);
});

test('11. Settings persist', async () => {
  const phone = await launch();
  await openTechnique(1, 'Practise');
  await answer();
  expect(phone.played).toEqual(['right']);
  await press('Go back', 'Go back', 'Settings', 'Dark', 'Sound effects');

  await restart();
  expect(sky()).toBe(PALETTES.dark.skyTop);
  await openTechnique(1, 'Practise');
  await answer();
  expect([phone.played, phone.areClipsLoaded]).toEqual([['right'], false]);
});

test('12. Reset', async () => {
  const ocean = changeSettings({theme: 'ocean'});
  await launch({
    storage: storageAfter(passes(2), dailies('2027-01-06'), ocean),
  });
  await press('Settings', 'Reset all progress', 'Cancel', 'Go back');
  expect(labelOf('streak')).toBe('Streak: 1 day');

  await press('Settings', 'Reset all progress', 'Reset');
  for (const then of [() => {}, restart]) {
    await then();
    expect(labelOf('technique-row-1')).toContain('0 of 3 stars, test unlocked');
    expect(labelOf('technique-row-2')).toContain('0 of 3 stars, test locked');
    expect(labelOf('streak')).toBe('Streak: 0 days');
    expect(screen.getByTestId('daily-card')).toBeDisabled();
    expect(sky()).toBe(PALETTES.ocean.skyTop);
  }
  await press('Stats');
  expect(screen.getByText('No attempts yet.')).toBeVisible();
});
