import {createDealer} from '../../src/techniques/questionSets';
import {nameSlip} from '../../src/techniques/slips';
import {SLIP_IDS} from '../../src/types/curriculum';
import {times} from '../../src/utils/lists';
import {worked} from '../support/english';

const SLIPS = [
  [1, '10000 − 3658', '6341', 'lastFromNine'],
  [1, '10000 − 3658', '7452', 'allFromTen'],
  [1, '1000 − 46', '54', 'notPadded'],
  [1, '10000 − 3658', '6432', 'swappedDigits'],
  [2, '78 × 11', '758', 'carryLost'],
  [2, '78 × 11', '7158', 'columnWhole'],
  [3, '347 × 5', '1730', 'halfLost'],
  [3, '347 × 5', '173', 'endMissing'],
  [3, '614 × 5', '370', 'innerZeroLost'],
  [4, '75²', '4925', 'timesItself'],
  [4, '75²', '4225', 'timesOneLess'],
  [4, '75²', '565', 'fiveOnEnd'],
  [5, '92²', '9264', 'leftUnmoved'],
  [5, '1006²', '101236', 'zeroMissing'],
  [5, '87²', '74169', 'overflowWhole'],
  [6, '99 × 94', '936', 'zeroMissing'],
  [6, '88 × 89', '77132', 'overflowWhole'],
  [6, '106 × 97', '10318', 'signIgnored'],
  [6, '106 × 97', '10382', 'borrowUnpaid'],
  [7, '992 × 997', '98924', 'zeroMissing'],
  [7, '1008 × 994', '1002048', 'signIgnored'],
  [7, '1008 × 994', '1002952', 'borrowUnpaid'],
  [8, '47 × 63', '2421', 'noCross'],
  [8, '47 × 63', '2541', 'oneCross'],
  [8, '47 × 63', '2841', 'oneCross'],
  [8, '47 × 63', '2441', 'carryLost'],
  [9, '312 × 213', '66356', 'middleMissed'],
  [9, '312 × 213', '65456', 'carryLost'],
  [9, '312 × 213', '651456', 'columnWhole'],
  [10, '2132 ÷ 9', '234 5', 'neighboursAdded'],
  [10, '527 ÷ 9', '57 14', 'nineLeft'],
  [10, '527 ÷ 9', '57 5', 'quotientNotRaised'],
  [10, '423 ÷ 9', '46', 'quotientNotRaised'],
  [11, '437 ÷ 5', '87 4', 'notHalved'],
  [11, '437 ÷ 5', '86 2', 'carryLost'],
  [12, '1325 ÷ 97', '13 28', 'gapOnce'],
  [12, '1478 ÷ 96', '14 134', 'remainderTooBig'],
  [12, '1478 ÷ 96', '15 34', 'baseRemoved'],
  [13, '214 × 38', '9', 'sumsAdded'],
  [13, '214 × 38', '14', 'notAddedDown'],
  [13, '153 × 42', '0', 'zeroForNine'],
  [14, '18 × 35', '1260', 'onlyDoubled'],
  [14, '18 × 35', '315', 'onlyHalved'],
  [14, '18 × 35', '63', 'zeroLost'],
  [15, '4x + 12 = 40', '13', 'signKept'],
  [15, '4x + 12 = 40', '28', 'notDivided'],
  [15, '6x + 5 = −49', '9', 'minusLost'],
  [16, '634 − 278', '312', 'extraSubtracted'],
  [16, '634 − 278', '456', 'notRoundedUp'],
  [16, '634 − 278', '444', 'smallFromLarge'],
];

test.each(SLIPS)('technique %i: %s as %s is %s', (order, sum, entry, slip) => {
  expect(nameSlip(worked(order, sum), entry)).toBe(slip);
});

test('every slip has an example above', () => {
  expect(new Set(SLIPS.map(row => row[3]))).toEqual(new Set(SLIP_IDS));
});

test('an answer that no slip explains is not guessed at', () => {
  expect(nameSlip(worked(2, '78 × 11'), '123')).toBeUndefined();
});

test('an answer that two slips explain names neither', () => {
  const question = worked(15, '2x + 3 = 9');
  expect(question.slips.map(slip => slip.entry)).toEqual(['6', '6']);
  expect(nameSlip(question, '6')).toBeUndefined();
});

test('a technique’s own slip outranks swapped digits', () => {
  const clash = worked(16, '344 − 291');
  expect([clash.answer, nameSlip(clash, '35')]).toEqual([
    53,
    'extraSubtracted',
  ]);
});

describe('the question after a slip', () => {
  const deal = level => {
    const dealer = createDealer(7);
    const request = {techniqueId: 'multiply-by-11', level, slip: 'carryLost'};
    return times(30, () => dealer(request));
  };
  const invitesIt = ({slips}) => slips.some(({id}) => id === 'carryLost');

  test('invites the same slip', () => {
    expect(deal('standard').filter(invitesIt)).toHaveLength(30);
  });

  test('is still dealt at a level where the slip cannot happen', () => {
    expect(deal('warm-up').filter(q => !invitesIt(q))).toHaveLength(30);
  });
});
