import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import moment from 'moment';
import * as v from 'valibot';
import {documentsOf} from '../src/storage/documents';
import type {Services} from '../src/types/services';
import {idleReminders} from './browserServices';
import {sampleAdverts} from './sampleAdverts';
import {SAMPLE_DAYS, sampleLearner} from './sampleLearners';

const numeric = v.pipe(v.string(), v.transform(Number), v.finite());
const trial = v.partial(
  v.object({
    learner: v.picklist(
      Object.keys(SAMPLE_DAYS) as (keyof typeof SAMPLE_DAYS)[],
    ),
    days: numeric,
    adverts: v.string(),
    text: numeric,
    reminders: v.literal('refused'),
  }),
);

/** The services that the address asks to have changed: see docs/development.md. */
export async function trialServices(options: URLSearchParams) {
  const {learner, days, adverts, text, reminders} = v.parse(
    trial,
    Object.fromEntries(options),
  );
  const shift = moment().add(days, 'days').diff(moment());
  const now = () => Date.now() + shift;
  const services: Partial<Services> = {
    now,
    textScale: text,
    reminders: idleReminders(reminders !== 'refused'),
  };
  if (adverts !== undefined) {
    services.ads = sampleAdverts;
  }
  // A database of its own keeps made-up progress and dates out of the real one.
  if ([learner, days, adverts].some(option => option !== undefined)) {
    services.storage = createAsyncStorage('headsum-trial');
  }
  if (learner) {
    await services.storage?.setMany(
      documentsOf(sampleLearner(SAMPLE_DAYS[learner], now())),
    );
  }
  return services;
}
