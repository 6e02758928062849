import {parseArgs} from 'node:util';
import * as v from 'valibot';
import {createI18n} from '../src/i18n/createI18n';
import {promptText, stepText} from '../src/i18n/questionText';
import {drawQuestion, workWith} from '../src/techniques/questions';
import {readSum} from '../src/techniques/readSum';
import {LEVELS, TECHNIQUE_IDS, type TechniqueId} from '../src/types/curriculum';
import type {Question} from '../src/types/questions';

const USAGE = `Usage: npm run -s working -- ID [--count N] [--level LEVEL]
       npm run -s working -- ID "78 × 11" …

LEVEL: ${LEVELS.join(', ')}
ID: ${TECHNIQUE_IDS.join(', ')}`;

const {t} = createI18n();

function describe(question: Question) {
  const {techniqueId, seed, answer, exact, remainder, steps} = question;
  return {
    techniqueId,
    seed,
    prompt: promptText(t, question),
    answer: Number.isSafeInteger(answer) ? answer : (exact ?? `${answer}`),
    remainder,
    steps: steps.map(step => ({
      text: stepText(t, step),
      highlight: step.highlight,
      partialResult: step.partialResult,
    })),
  };
}

function workGiven(id: TechniqueId, typed: string) {
  const sum = readSum(typed);
  if (typeof sum === 'string') {
    return {error: t(`mySum.faults.${sum}`)};
  }
  const question = workWith(id, sum);
  return question
    ? describe(question)
    : {error: `${t(`techniques.${id}.name`)} does not fit ${typed.trim()}.`};
}

function readArguments() {
  const {values, positionals} = parseArgs({
    // A sum may begin with a minus sign without being an option.
    args: process.argv.slice(2).map(arg => arg.replace(/^-(?!-)/, ' -')),
    allowPositionals: true,
    options: {
      count: {type: 'string', default: '1'},
      level: {type: 'string', default: 'standard'},
    },
  });
  const [id, ...sums] = positionals;
  return {
    sums,
    id: v.parse(
      v.picklist(
        TECHNIQUE_IDS,
        id ? `Unknown technique: ${id}` : 'Name a technique.',
      ),
      id,
    ),
    level: v.parse(
      v.picklist(LEVELS, `Unknown level: ${values.level}`),
      values.level,
    ),
    count: Number(
      v.parse(
        v.pipe(v.string(), v.digits('The count is a whole number.')),
        values.count,
      ),
    ),
  };
}

try {
  const {id, sums, level, count} = readArguments();
  const print = (line: object) => console.log(JSON.stringify(line));
  sums.forEach(typed => print(workGiven(id, typed)));
  for (let seed = 1; sums.length === 0 && seed <= count; seed++) {
    print(describe(drawQuestion(id, level, seed)));
  }
} catch (error) {
  console.error(`${(error as Error).message}\n\n${USAGE}`);
  process.exitCode = 2;
}
