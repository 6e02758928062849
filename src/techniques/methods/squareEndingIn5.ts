import type {Product} from '../../types/sums';
import {fitSquare, square} from '../sums';
import type {Technique} from '../technique';
import {laySlots, readOff} from '../working/columns';
import {maths, say} from '../working/maths';
import {movedStrip} from '../working/movedStrip';
import {multiplyInParts} from '../working/multiplyInParts';
import {Sheet} from '../working/sheet';

const withFront = (front: number) => square(front * 10 + 5);
const frontOf = ({a}: Product) => (a - 5) / 10;

export const squareEndingIn5: Technique<Product> = {
  badge: '5²',
  example: square(75),
  draw: {
    'warm-up': random => withFront(random.int(1, 9)),
    standard: random => withFront(random.int(1, 19)),
    stretch: random => withFront(random.int(20, 99)),
  },

  fit: sum => fitSquare(sum, n => n % 10 === 5),

  work(sum) {
    const n = frontOf(sum);
    const sheet = new Sheet();
    const frontStyle = {row: 0, col: 0, ink: 'first'} as const;
    const front = n > 0 ? sheet.given(n, frontStyle) : sheet.put(0, frontStyle);
    const five = sheet.given(5, {row: 0, col: 1, ink: 'second'});
    laySlots(sheet, 2, {row: 2, col: 0});
    sheet.begin();

    const next = sheet.put(n + 1, {
      row: 1,
      col: 0,
      ink: 'carry',
      write: value => `× ${value}`,
    });
    sheet.step({
      text: say('coverFive', {n}),
      sum: maths`${front} + 1`,
      gives: next,
      links: [[front, next]],
    });
    const left = multiplyInParts(
      sheet,
      [front, next],
      {row: 2, col: 0},
      say('timesNextUp'),
    );
    const right = sheet.put(five.value ** 2, {row: 2, col: 1});
    sheet.step({
      text: say('squareFive'),
      sum: maths`${five} × ${five}`,
      gives: right,
      links: [[five, right]],
    });
    return readOff(sheet, [left, right]);
  },

  isAwkward: sum => frontOf(sum) >= 9,

  slips(sum) {
    const n = frontOf(sum);
    return {
      timesItself: n * n * 100 + 25,
      timesOneLess: n * (n - 1) * 100 + 25,
      fiveOnEnd: n * (n + 1) * 10 + 5,
    };
  },

  picture: ({a}) => movedStrip(a - 5, 5, 5),
};
