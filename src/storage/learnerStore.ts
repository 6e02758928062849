import type {Learner} from '../types/records';
import type {DocumentStorage} from '../types/services';
import {
  abandonOpenRuns,
  clearProgress,
  NEW_LEARNER,
  type Change,
} from '../utils/learner';
import {recordOf} from '../utils/lists';
import {observable, type Observable} from '../utils/observable';
import {createQueue} from '../utils/queue';
import {
  COLLECTIONS,
  damagedKey,
  documentsOf,
  readDocuments,
  type Documents,
} from './documents';

const READ_TRIES = 3;
const READ_RETRY_MS = 150;

export interface StoreState {
  learner: Learner;
  /** Nothing is written unless it is `open`. */
  access: 'opening' | 'open' | 'unreadable' | 'newer';
  saveFailed: boolean;
  /** Set when damage was found at launch, until the learner has been told. */
  repaired: boolean;
}

export interface LearnerStore extends Observable<StoreState> {
  /** Reads what is stored, which then replaces whatever is in memory. */
  open(): Promise<void>;
  /** Applies a change at once, and saves it once the screen has shown it. */
  update(change: Change): void;
  /** Writes everything that is unsaved, together. */
  flush(): Promise<void>;
  /** Resolves to false if it failed, in which case nothing has changed. */
  reset(): Promise<boolean>;
  acknowledgeRepair(): void;
}

const pause = (ms: number) => new Promise<void>(done => setTimeout(done, ms));

export function createLearnerStore(
  storage: DocumentStorage,
  wait = pause,
): LearnerStore {
  const {get, set, subscribe} = observable<StoreState>({
    learner: NEW_LEARNER,
    access: 'opening',
    saveFailed: false,
    repaired: false,
  });
  const patch = (changed: Partial<StoreState>) => set({...get(), ...changed});

  /** What storage is known to hold. Whatever differs from it is unsaved. */
  let saved: Partial<Learner> = {};
  let damagedCopies: Documents = {};
  let resetsWaiting = 0;

  // Storage keeps no order between calls, so only one is ever in flight.
  const enqueue = createQueue();

  async function read(triesLeft: number): Promise<void> {
    if (get().access === 'open') {
      return;
    }
    const texts = await storage.getMany(COLLECTIONS).catch(() => null);
    if (!texts) {
      return triesLeft > 1
        ? wait(READ_RETRY_MS).then(() => read(triesLeft - 1))
        : patch({access: 'unreadable'});
    }
    const {learner, damaged, newer} = readDocuments(texts);
    saved = {...learner};
    for (const name of damaged) {
      delete saved[name];
      damagedCopies[damagedKey(name)] = texts[name]!;
    }
    const repaired = !newer && damaged.length > 0;
    patch({learner, repaired, access: newer ? 'newer' : 'open'});
    update(abandonOpenRuns);
  }

  async function write(learner: Learner, documents: Documents) {
    try {
      await storage.setMany(documents);
    } catch {
      return false;
    }
    [saved, damagedCopies] = [learner, {}];
    return true;
  }

  async function writeUnsaved() {
    const {learner, access} = get();
    const unsaved = COLLECTIONS.filter(name => learner[name] !== saved[name]);
    if (access === 'open' && resetsWaiting === 0 && unsaved.length > 0) {
      const documents = {...damagedCopies, ...documentsOf(learner, unsaved)};
      patch({saveFailed: !(await write(learner, documents))});
    }
  }

  async function writeReset() {
    // Unread settings must not be overwritten, so a failed read fails this too.
    await read(1);
    const cleared = {...get().learner, ...clearProgress(get().learner)};
    const noCopies = recordOf(COLLECTIONS.map(damagedKey), () => '');
    const isDone =
      get().access !== 'unreadable' &&
      (await write(cleared, {...noCopies, ...documentsOf(cleared)}));
    resetsWaiting--;
    if (isDone) {
      patch({access: 'open', saveFailed: false, repaired: false});
    }
    update(isDone ? clearProgress : () => ({}));
    return isDone;
  }

  const flush = () => enqueue(writeUnsaved);

  function update(change: Change) {
    const {learner} = get();
    patch({learner: {...learner, ...change(learner)}});
    wait(0).then(flush);
  }

  return {
    get,
    subscribe,
    update,
    flush,
    open: () => enqueue(() => read(READ_TRIES)),
    reset() {
      resetsWaiting++;
      return enqueue(writeReset);
    },
    acknowledgeRepair: () => patch({repaired: false}),
  };
}
