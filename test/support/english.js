import {createI18n} from '../../src/i18n/createI18n';
import {questionOf, workWith} from '../../src/techniques/questions';
import {readSum} from '../../src/techniques/readSum';
import {TECHNIQUE_IDS} from '../../src/types/curriculum';

export const {t} = createI18n();

/** A sum, typed or as data, worked by the technique with this number. */
export function worked(order, sum) {
  const id = TECHNIQUE_IDS[order - 1];
  return typeof sum === 'string'
    ? workWith(id, readSum(sum))
    : questionOf(id, sum);
}
