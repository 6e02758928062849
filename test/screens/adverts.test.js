import {changeSettings} from '../../src/utils/learner';
import {standInAdverts} from '../standIns/adverts';
import {
  comeBackAt,
  launch,
  openTechnique,
  press,
  screen,
  wait,
} from '../support/app';
import {passes, storageAfter} from '../support/learners';

const lastAdAt = phone => phone.storage.stored('settings').lastAdAt;
const timeOut = () => wait(120_000);

async function reachResult(behaviour, settings = {}) {
  const storage = storageAfter(passes(1), changeSettings(settings));
  const phone = await launch({ads: standInAdverts(behaviour), storage});
  await openTechnique(1, 'Test');
  await timeOut();
  return phone;
}

test('there is at most one interstitial in three minutes', async () => {
  const {ads} = await reachResult('succeed');
  const shown = [];
  for (const pause of [59_000, 0, 0]) {
    await press('Back to technique', 'Test');
    shown.push(ads.shown);
    await wait(120_000 + pause);
  }
  expect(shown).toEqual([1, 1, 2]);
});

test.each(['Retry', 'Next test'])(
  '%s brings none, and none is owed later',
  async button => {
    const {ads} = await reachResult('succeed');
    await press(button, 'Quit', 'Quit', 'Go back');
    expect(ads.requests).toBe(0);
  },
);

test('leaving a daily’s Result may bring one, but Sprint never does', async () => {
  const {ads} = await launch({
    ads: standInAdverts('succeed'),
    storage: storageAfter(passes(1)),
  });
  await press('Sprint', /^Mix/);
  await timeOut();
  await press('Home', 'Daily Challenge');
  expect(ads.requests).toBe(0);
  await timeOut();
  await press('Home');
  expect(ads.shown).toBe(1);
});

test.each(['Learn', 'Practise', 'Test'])(
  'a slow one never appears over %s',
  async next => {
    const phone = await reachResult(1000);
    await press('Back to technique', next);
    await wait(5000);
    expect([phone.ads.requests, phone.ads.shown, lastAdAt(phone)]).toEqual([
      1,
      0,
      null,
    ]);
  },
);

test.each([
  [1900, 1],
  [2100, 0],
  ['fail', 0],
])('a provider that takes %s shows %i', async (behaviour, shown) => {
  const phone = await reachResult(behaviour);
  await press('Back to technique');
  expect(screen.getByText('Technique 1 of 16')).toBeVisible();
  await wait(5000);
  expect([phone.ads.shown, lastAdAt(phone) !== null]).toEqual([
    shown,
    shown > 0,
  ]);
});

test('leaving the app cancels a slow one', async () => {
  const phone = await reachResult(1000);
  await press('Back to technique');
  await comeBackAt(phone.time);
  await wait(5000);
  expect(phone.ads.shown).toBe(0);
});

test('a time in the future is set back to now', async () => {
  const phone = await reachResult('succeed', {
    lastAdAt: '2030-01-01T00:00:00.000Z',
  });
  await press('Back to technique');
  expect([phone.ads.shown, Date.parse(lastAdAt(phone))]).toEqual([
    0,
    phone.time,
  ]);
});

test('a banner that arrives after Home was left is dropped', async () => {
  await launch({ads: standInAdverts(1000)});
  await openTechnique(1, 'Learn');
  await wait(5000);
  expect(
    screen.queryByText('Banner advert', {includeHiddenElements: true}),
  ).toBeNull();
});
