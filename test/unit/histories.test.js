import fc from 'fast-check';
import {createLearnerStore} from '../../src/storage/learnerStore';
import {TECHNIQUE_IDS} from '../../src/types/curriculum';
import {addDays} from '../../src/utils/dates';
import {gradeRun, openRun} from '../../src/utils/grading';
import {
  abandonOpenRuns,
  beginRun,
  changeSettings,
  completeRun,
  recordAttempts,
} from '../../src/utils/learner';
import {times} from '../../src/utils/lists';
import {memoryStorage} from '../standIns/memoryStorage';
import {attempt} from '../support/learners';
import {expectedAfter} from '../support/simpleModel';

const IDS = TECHNIQUE_IDS.slice(0, 3);
const settle = () => new Promise(setImmediate);

function summaryOf({attempts, runs, progress, streak, settings}) {
  const timed = attempts.recent.filter(({mode}) => mode !== 'practice');
  const completed = runs.filter(run => run.status === 'completed').length;
  return {
    practised: attempts.recent.length - timed.length,
    timed: timed.length,
    timedCorrect: timed.filter(({correct}) => correct).length,
    completed,
    unfinished: runs.length - completed,
    stars: IDS.map(id => progress[id].bestStars),
    unlocked: IDS.map(id => progress[id].testUnlocked),
    current: streak.current,
    longest: streak.longest,
    theme: settings.theme,
  };
}

/** The real store on a disk whose writes hang until the history ends them. */
class Phone {
  disk = memoryStorage();
  day = 0;
  /** What had been done when the last write that landed was begun. */
  savedDeeds = [];

  async launch(failsToRead) {
    // A kill: whatever the old store was waiting for never comes.
    const hanging = (this.hanging = []);
    const setMany = documents =>
      new Promise((land, fail) =>
        hanging.push({documents, deeds: this.deeds, land, fail}),
      );
    const getMany = keys => this.disk.getMany(keys);
    this.disk.failsToRead = failsToRead;
    this.deeds = failsToRead ? [] : this.savedDeeds;
    this.run = null;
    this.store = createLearnerStore({getMany, setMany}, async () => {});
    await this.store.open();
    expect(this.store.get().learner.runs.map(run => run.status)).not.toContain(
      'in_progress',
    );
  }

  /** Storage keeps no order, so it is the newest write that ends first. */
  async endWrite(lands) {
    const write = this.hanging.pop();
    if (!write || !lands) {
      return write?.fail(new Error('Cannot write'));
    }
    const was = expectedAfter(this.savedDeeds, IDS);
    await this.disk.setMany(write.documents);
    this.savedDeeds = write.deeds;
    if ('runs.damaged' in write.documents) {
      this.savedDeeds = [...write.deeds, {kind: 'reset'}];
      this.deeds = [...this.deeds, {kind: 'reset'}];
      this.run = null;
    } else {
      const stored = this.disk.stored('progress') ?? [];
      was.stars.forEach((n, i) =>
        expect(stored[i]?.bestStars ?? 0).toBeGreaterThanOrEqual(n),
      );
      expect(this.disk.stored('streak')?.longest ?? 0).toBeGreaterThanOrEqual(
        was.longest,
      );
    }
    write.land();
  }

  did(deed, change) {
    this.deeds = [...this.deeds, deed];
    this.store.update(change);
  }

  answer() {
    this.did({kind: 'answer'}, recordAttempts([attempt()]));
  }

  begin(techniqueId) {
    this.quit();
    const date = addDays('2027-03-26', this.day);
    this.run = {
      day: this.day,
      opened: openRun(attempt().id, techniqueId, date),
    };
    this.did({kind: 'begin'}, beginRun(this.run.opened));
  }

  finish([score, timeMs]) {
    if (this.run) {
      const {opened, day} = this.run;
      const attempts = times(10, i =>
        attempt({mode: opened.kind, correct: i < score}),
      );
      const deed = {
        kind: 'finish',
        techniqueId: opened.techniqueId,
        day,
        score,
        timeMs,
      };
      this.did(
        deed,
        completeRun(gradeRun(opened, attempts, timeMs, 120), attempts),
      );
      this.run = null;
    }
  }

  playDaily(daysOn) {
    this.moveClock(daysOn);
    this.begin(null);
    this.finish([0, 120_000]);
  }

  quit() {
    this.run = null;
    this.store.update(abandonOpenRuns);
  }

  chooseTheme(theme) {
    this.did({kind: 'theme', theme}, changeSettings({theme}));
  }

  moveClock(days) {
    this.day += days;
  }

  reset() {
    this.store.reset();
  }
}

const event = (weight, name, ...choices) => ({
  weight,
  arbitrary: fc.tuple(fc.constant(name), fc.constantFrom(...choices)),
});
const anyEvent = fc.oneof(
  event(3, 'answer', null),
  event(5, 'begin', null, ...IDS),
  event(
    5,
    'finish',
    [10, 72_000],
    [10, 72_001],
    [9, 1],
    [8, 1],
    [7, 1],
    [3, 120_000],
  ),
  event(5, 'playDaily', 1, 1, 1, 0, 2, -1, -2),
  event(1, 'quit', null),
  event(1, 'chooseTheme', 'dark', 'sepia'),
  event(2, 'moveClock', 1, -1, 365, -365),
  event(1, 'reset', null),
  event(12, 'endWrite', true, true, true, false),
  event(2, 'launch', false, false, false, true),
);

test('after any history, memory holds every deed and a restart holds every saved one', async () => {
  const history = fc.array(anyEvent, {
    minLength: 20,
    maxLength: 80,
    size: 'max',
  });
  await fc.assert(
    fc.asyncProperty(history, async events => {
      const phone = new Phone();
      for (const [name, argument] of [
        ['launch', false],
        ...events,
        ['launch', false],
      ]) {
        await phone[name](argument);
        await settle();
        expect(summaryOf(phone.store.get().learner)).toEqual(
          expectedAfter(phone.deeds, IDS),
        );
        expect(phone.disk.failsToRead && phone.hanging.length > 0).toBe(false);
      }
    }),
    {seed: 2027, numRuns: 1000},
  );
});
