import {PALETTES} from '../../src/config/palettes';

const GROUNDS = ['skyTop', 'skyBottom', 'card', 'well'];
const INKS = [
  'ink',
  'inkSoft',
  'action',
  'first',
  'second',
  'carry',
  'good',
  'bad',
];

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map(pair => {
    const level = parseInt(pair, 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

test.each(Object.entries(PALETTES))(
  '%s holds text to 4.5:1 and stars to 3:1',
  (_, palette) => {
    const pairs = [
      ...GROUNDS.flatMap(ground => INKS.map(ink => [ink, ground, 4.5])),
      ...GROUNDS.map(ground => ['star', ground, 3]),
      ['onAction', 'action', 4.5],
    ];
    const faint = pairs.filter(([ink, ground, least]) => {
      const ratio = luminance(palette[ink]) / luminance(palette[ground]);
      return Math.max(ratio, 1 / ratio) < least;
    });
    expect(faint).toEqual([]);
  },
);
