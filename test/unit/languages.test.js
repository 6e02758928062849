import {openSync} from 'fontkit';
import {FONTS} from '../../src/config/scales';
import {createI18n, loadLanguage} from '../../src/i18n/createI18n';
import {spoken, stepText} from '../../src/i18n/questionText';
import {drawQuestion, exampleQuestion} from '../../src/techniques/questions';
import {LEVELS, TECHNIQUE_IDS} from '../../src/types/curriculum';
import {LANGUAGES} from '../../src/types/text';
import {times} from '../../src/utils/lists';
import {t, worked} from '../support/english';

const i18n = createI18n();
beforeAll(() =>
  Promise.all(LANGUAGES.map(language => loadLanguage(i18n, language))),
);

const flatten = (node, path) =>
  typeof node === 'string'
    ? [[path.join('.'), node]]
    : Object.entries(node).flatMap(([key, child]) =>
        flatten(child, [...path, key]),
      );
const textsOf = language =>
  flatten(i18n.getResourceBundle(language, 'translation'), []);
const placeholders = language =>
  Object.fromEntries(
    textsOf(language).map(([key, text]) => [
      key,
      new Set(text.match(/{{.*?}}/g)),
    ]),
  );

const STEPS = [
  ...TECHNIQUE_IDS.flatMap(id => [
    exampleQuestion(id),
    ...LEVELS.flatMap(level =>
      times(60, seed => drawQuestion(id, level, seed)),
    ),
  ]),
  worked(15, '−3x = −12'),
  worked(15, 'x + 1 = 2'),
  worked(16, '634 − 300'),
].flatMap(question => question.steps);

describe.each(LANGUAGES)('%s', language => {
  test('has every key, with the same placeholders', () => {
    expect(placeholders(language)).toEqual(
      placeholders(language === 'en' ? 'de' : 'en'),
    );
  });

  test('shows no raw key or placeholder in any step', () => {
    const texts = STEPS.map(step => stepText(i18n.getFixedT(language), step));
    expect(
      texts.filter(text => /{{|steps\.|undefined|NaN| {2}| [.,]/.test(text)),
    ).toEqual([]);
  });

  test('uses only characters that the font can draw', () => {
    const font = openSync(`assets/fonts/${FONTS.regular}.ttf`);
    const used = new Set(textsOf(language).flatMap(([, text]) => [...text]));
    expect(
      [...used].filter(sign => !font.hasGlyphForCodePoint(sign.codePointAt(0))),
    ).toEqual([]);
  });
});

test('the steps above use every step sentence', () => {
  const written = textsOf('en').map(([key]) =>
    key.replace(/_(one|other)$/, ''),
  );
  const used = new Set(
    STEPS.flatMap(step => step.text.map(phrase => phrase.key)),
  );
  expect(
    written.filter(key => key.startsWith('steps.') && !used.has(key)),
  ).toEqual([]);
});

test('plurals work without the Intl parts that Hermes lacks', () => {
  expect(Intl.PluralRules).toBeUndefined();
  expect(
    [1, 2].map(count => i18n.getFixedT('es')('common.streak', {count})),
  ).toEqual(['Racha: 1 día', 'Racha: 2 días']);
});

test.each([
  ['85²', '85 squared'],
  ['23 r 7', '23 remainder 7'],
  ['7 _ 8', '7, blank, 8'],
  ['7 | 15 | _', '7, 15, blank'],
  ['6x + 5 = −49', '6x plus 5 equals minus 49'],
  ['7 ÷ 2 = 3½', '7 divided by 2 equals 3 and a half'],
  ['8[4]32', '8432, where digit number 2, the 4, is marked'],
])('%s is spoken as %j', (written, words) => {
  expect(spoken(t, written)).toBe(words);
});

test('the r of a German word is not taken for a remainder', () => {
  expect(spoken(i18n.getFixedT('de'), 'für größer 5 r 1')).toBe(
    'für größer 5 Rest 1',
  );
});
