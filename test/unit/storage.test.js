import {
  COLLECTIONS,
  documentsOf,
  readDocuments,
} from '../../src/storage/documents';
import {createLearnerStore} from '../../src/storage/learnerStore';
import {TECHNIQUE_IDS} from '../../src/types/curriculum';
import {addDays} from '../../src/utils/dates';
import {gradeRun, openRun} from '../../src/utils/grading';
import {keptRuns, NEW_LEARNER, recordAttempts} from '../../src/utils/learner';
import {recordOf, times} from '../../src/utils/lists';
import {seededRandom} from '../../src/utils/random';
import {figuresOf, totalsOf} from '../../src/utils/stats';
import sample from '../fixtures/format-1.json';
import {memoryStorage} from '../standIns/memoryStorage';
import {attempt, dailies, passes, storageAfter} from '../support/learners';

const SAMPLE = recordOf(COLLECTIONS, name => JSON.stringify(sample[name]));

async function open(storage) {
  const store = createLearnerStore(storage, async () => {});
  await store.open();
  await store.flush();
  return store;
}

test('the saved sample of format 1 opens whole', () => {
  const {learner, damaged} = readDocuments(SAMPLE);
  expect(damaged).toEqual([]);
  expect({...learner, progress: Object.values(learner.progress)}).toEqual(
    recordOf(COLLECTIONS, name => sample[name].data),
  );
});

test('one change is one write, of only what it changed', async () => {
  const storage = memoryStorage();
  const store = await open(storage);
  for (const change of [
    ...passes(1),
    ...dailies('2027-01-07'),
    recordAttempts([attempt()]),
  ]) {
    store.update(change);
    await store.flush();
  }
  expect(storage.writes).toEqual([
    ['attempts', 'progress', 'runs'],
    ['attempts', 'runs', 'streak'],
    ['attempts'],
  ]);
});

test('a read that fails once is tried again without troubling the learner', async () => {
  const storage = storageAfter(passes(1));
  jest.spyOn(storage, 'getMany').mockRejectedValueOnce(new Error('Busy'));
  expect((await open(storage)).get().learner.runs).toHaveLength(1);
});

test('a reset that fails says so, and loses nothing', async () => {
  const storage = storageAfter(passes(1));
  const store = await open(storage);
  store.update(recordAttempts([attempt()]));
  jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('Full'));
  expect(await store.reset()).toBe(false);
  await store.flush();
  expect(storage.stored('attempts').recent).toHaveLength(11);
});

describe.each(COLLECTIONS)('a damaged %s document', name => {
  test.each([
    ['truncated', text => text.slice(0, text.length * 0.6)],
    ['emptied', () => ''],
    ['null', () => 'null'],
    ['of the wrong shape', () => '{"version":1,"data":"hello"}'],
    [
      'given one bad row',
      text =>
        text.replace(
          /"(techniqueId|current|date|mix|theme)":[^,}]+/,
          '"$1":-1',
        ),
    ],
  ])('%s costs no other collection, and is kept aside', async (_, spoil) => {
    const spoilt = spoil(SAMPLE[name]);
    const storage = memoryStorage({...SAMPLE, [name]: spoilt});
    const store = await open(storage);
    const {learner, access, repaired} = store.get();
    expect([access, repaired]).toEqual(['open', true]);
    expect({...learner, [name]: null}).toEqual({
      ...readDocuments(SAMPLE).learner,
      [name]: null,
    });
    expect(storage.documents[`${name}.damaged`]).toBe(spoilt);

    expect((await open(storage)).get()).toMatchObject({
      learner,
      repaired: false,
    });
    await store.reset();
    expect(storage.documents[`${name}.damaged`]).toBe('');
  });
});

describe('salvage', () => {
  const spoilt = (name, ...edit) =>
    readDocuments({...SAMPLE, [name]: SAMPLE[name].replace(...edit)}).learner[
      name
    ];

  test('keeps the rows around a bad one, and those before a cut', () => {
    const {recent, folded} = sample.attempts.data;
    expect(spoilt('attempts', '"mode":"test"', '"mode":7').recent).toEqual([
      recent[0],
      recent[2],
    ]);
    expect(spoilt('attempts', /.{80}$/, '')).toEqual({
      folded,
      recent: recent.slice(0, 2),
    });
  });

  test('keeps the other totals, bests and settings', () => {
    expect(
      Object.keys(spoilt('attempts', 'subtract', 'subtrakt').folded),
    ).toEqual(['multiply-by-11']);
    expect(spoilt('awards', '"mix"', '"max"').sprintBests).toEqual({
      'multiply-by-11': 9,
    });
    expect(spoilt('settings', '"theme":"ocean",', '')).toEqual({
      ...sample.settings.data,
      theme: 'light',
    });
  });

  test.each([['null'], [null]])(
    'rebuilds progress and streak from the runs when they are %j',
    lost => {
      const days = dailies(
        '2027-01-01',
        '2027-01-02',
        '2027-01-03',
        '2027-01-05',
      );
      const {documents} = storageAfter(passes(3), days);
      const {learner} = readDocuments({
        ...documents,
        progress: lost,
        streak: lost,
      });
      expect(learner).toEqual(readDocuments(documents).learner);
      expect(learner.streak).toEqual({
        current: 1,
        longest: 3,
        lastDate: '2027-01-05',
      });
    },
  );
});

test('figures after 200,000 attempts equal those of the full list', async () => {
  const random = seededRandom(1);
  const all = times(200_000, () =>
    attempt({
      techniqueId: random.pick(TECHNIQUE_IDS),
      mode: random.pick(['practice', 'test', 'daily']),
      correct: random.int(0, 9) > 1,
      timeMs: random.int(500, 60_000),
      answerGiven: '12345678',
      level: 'standard',
      firstTry: false,
      slip: 'quotientNotRaised',
    }),
  );
  const storage = memoryStorage();
  const store = await open(storage);
  for (let from = 0; from < all.length; from += 997) {
    store.update(recordAttempts(all.slice(from, from + 997)));
    await store.flush();
  }

  const totals = totalsOf((await open(storage)).get().learner.attempts);
  for (const id of TECHNIQUE_IDS) {
    const own = all.filter(({techniqueId}) => techniqueId === id);
    const timed = own.filter(({mode}) => mode !== 'practice');
    const right = timed.filter(({correct}) => correct);
    expect(figuresOf(totals[id])).toEqual({
      practised: own.length - timed.length,
      timed: timed.length,
      accuracy: Math.round((100 * right.length) / timed.length),
      averageMs:
        right.reduce((sum, {timeMs}) => sum + timeMs, 0) / right.length,
    });
  }
});

test.each([10, 40])(
  'after %i years of runs the document is under 1 MB',
  years => {
    const runs = times(years * 366, day => addDays('2027-01-07', day)).flatMap(
      date =>
        [TECHNIQUE_IDS[0], null, null].map(id =>
          gradeRun(
            openRun(attempt().id, id, date),
            times(10, () => attempt()),
            120_000,
            120,
          ),
        ),
    );
    const kept = keptRuns(runs);
    expect(documentsOf({...NEW_LEARNER, runs: kept}).runs.length).toBeLessThan(
      1_000_000,
    );
    expect(kept.slice(-500)).toEqual(runs.slice(-500));
    expect(new Set(kept.map(run => run.date)).size).toBeGreaterThanOrEqual(
      3660,
    );
  },
);
