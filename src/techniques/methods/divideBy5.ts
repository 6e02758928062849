import type {Division} from '../../types/sums';
import type {Ink} from '../../types/text';
import {times} from '../../utils/lists';
import {digitsOf, valueOfColumns} from '../digits';
import {FIVE_OR_SIX_DIGITS, fromBands} from '../drawing';
import {division, fitDivision} from '../sums';
import type {Technique} from '../technique';
import {
  hasCarry,
  readOff,
  settleCarries,
  withCarriesLost,
} from '../working/columns';
import {layShortDivision} from '../working/division';
import {maths, say} from '../working/maths';
import {Sheet} from '../working/sheet';

const doubledDigits = (n: number) => digitsOf(n).map(digit => digit * 2);

export const divideBy5: Technique<Division> = {
  badge: '÷5',
  example: division(437, 5),
  draw: {
    'warm-up': random => division(random.int(11, 99), 5),
    standard: random =>
      division(fromBands(random, [101, 999], [1000, 4999]), 5),
    stretch: random =>
      division(fromBands(random, [5000, 9999], ...FIVE_OR_SIX_DIGITS), 5),
  },

  fit: sum => fitDivision(sum, divisor => divisor === 5),

  work(sum) {
    const sheet = new Sheet();
    const {padDigits, markCell} = layShortDivision(sheet, sum);
    sheet.begin();

    const doubles = padDigits().map((digit, i) => {
      const gives = sheet.put(digit.value * 2, {row: 1, col: digit.col});
      sheet.step({
        text: say(i === 0 ? 'doubleFirst' : 'doubleNext'),
        sum: maths`${digit} × 2`,
        gives,
        links: [[digit, gives]],
      });
      return gives;
    });
    const settled = settleCarries(sheet, doubles);
    const double = valueOfColumns(settled.map(({value}) => value));
    const last = settled.pop()!;
    sheet.mark('r', markCell);
    const remainder = sheet.put(last.value / 2, last);
    sheet.step({
      text: say('halveForRemainder', {double}),
      sum: maths`${last} ÷ 2`,
      gives: remainder,
    });
    return readOff(sheet, settled, remainder);
  },

  isAwkward: ({a}) => a % 5 === 0 || hasCarry(doubledDigits(a)),

  slips({a}, quotient) {
    const uncarried = withCarriesLost(doubledDigits(a));
    return {
      notHalved: `${quotient} ${(a * 2) % 10}`,
      carryLost: `${Math.floor(uncarried / 10)} ${a % 5}`,
    };
  },

  picture({a}) {
    const n = a % 100;
    const [fives, spare] = [Math.floor(n / 5), n % 5];
    const ten = times<Ink>(10, i => (i < 5 ? 'first' : 'second'));
    const spares = times<Ink | null>(10, i => (i % 5 < spare ? 'carry' : null));
    return {
      kind: 'counters',
      caption: `${n} × 2 = ${fives} × 10 + ${spare} × 2`,
      rows: [...times(fives, () => ten), spares],
    };
  },
};
