import {jsonrepair} from 'jsonrepair';
import * as v from 'valibot';
import type {Learner} from '../types/records';
import {firstDailies} from '../utils/daily';
import {NEW_LEARNER} from '../utils/learner';
import {recordOf} from '../utils/lists';
import {gainsFromRuns, withGains} from '../utils/progress';
import {streakFrom} from '../utils/streak';
import {salvagingSchemas} from './schemas';

const FORMAT_VERSION = 1;

export type Collection = keyof Learner;
export type Documents = Record<string, string>;

/** Each is stored as one document, under its own name. */
export const COLLECTIONS = Object.keys(NEW_LEARNER) as Collection[];

export const damagedKey = (name: Collection) => `${name}.damaged`;

function storedForm(learner: Learner, name: Collection): unknown {
  switch (name) {
    case 'attempts':
      // Totals first: if the end is ever cut off, only a few rows are lost.
      return {folded: learner.attempts.folded, recent: learner.attempts.recent};
    case 'progress':
      return Object.values(learner.progress);
    default:
      return learner[name];
  }
}

export function documentsOf(learner: Learner, names = COLLECTIONS): Documents {
  return recordOf(names, name =>
    JSON.stringify({version: FORMAT_VERSION, data: storedForm(learner, name)}),
  );
}

const envelope = v.object({
  version: v.unknown(),
  data: v.optional(v.unknown()),
});

function parseWhatIsLeft(text: string, onDamage: () => void): unknown {
  for (const mend of [String, jsonrepair]) {
    try {
      return JSON.parse(mend(text));
    } catch {
      onDamage();
    }
  }
  return undefined;
}

function readDocument<Name extends Collection>(name: Name, text: string) {
  let damaged = false;
  const onDamage = () => (damaged = true);
  const json = parseWhatIsLeft(text, onDamage);
  const {version, data} = v.is(envelope, json) ? json : {};
  if (typeof version === 'number' && version > FORMAT_VERSION) {
    return {value: NEW_LEARNER[name], newer: true};
  }
  const read = v.safeParse(salvagingSchemas(onDamage)[name], data);
  return {
    value: read.success ? read.output : NEW_LEARNER[name],
    damaged: damaged || !read.success || version !== FORMAT_VERSION,
  };
}

export interface Reading {
  learner: Learner;
  damaged: Collection[];
  /** Whether a later release of the app wrote any of the documents. */
  newer: boolean;
}

export function readDocuments(texts: Record<string, string | null>): Reading {
  const learner = {...NEW_LEARNER};
  const reading: Reading = {learner, damaged: [], newer: false};
  for (const name of COLLECTIONS) {
    const text = texts[name];
    if (typeof text === 'string') {
      const {value, damaged, newer = false} = readDocument(name, text);
      Object.assign(learner, {[name]: value});
      reading.newer ||= newer;
      reading.damaged.push(...(damaged ? [name] : []));
    }
  }

  // The runs are a second record of every pass and every day played.
  const isLost = (name: Collection) =>
    !texts[name] || reading.damaged.includes(name);
  if (isLost('progress')) {
    learner.progress = withGains(learner.progress, gainsFromRuns(learner.runs));
  }
  if (isLost('streak')) {
    learner.streak = streakFrom([...firstDailies(learner.runs).keys()]);
  }
  return reading;
}
