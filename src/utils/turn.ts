import type {Question, Step} from '../types/questions';

/** After this many guided questions without a stumble, only the answer is asked. */
const FULL_FADE = 3;

/** One practice question, and the help that has been given with it. */
export interface Turn {
  question: Question;
  /** How many of its steps are in view. */
  shown: number;
  /** The step that the learner last took or asked for. Null before any. */
  freshFrom: number | null;
  /** Guide me goes through the steps before this one. Null when unguided. */
  guideUntil: number | null;
  /** Whether there has been a wrong entry or a hint. */
  stumbled: boolean;
}

/** The last step gives the answer itself, so it is not asked for twice. */
function isAskable({steps}: Question, index: number): boolean {
  return index < steps.length - 1 && steps[index]!.calculation !== undefined;
}

/** Help fades from the end, so the learner finishes more and more alone. */
function guideLimit(question: Question, fade: number): number {
  const askable = [...question.steps.keys()].filter(i =>
    isAskable(question, i),
  );
  const share = Math.ceil((askable.length * (FULL_FADE - fade)) / FULL_FADE);
  const count = Math.min(share, askable.length - fade);
  return fade === 0 ? question.steps.length : (askable[count - 1] ?? -1) + 1;
}

function passTellingSteps(turn: Turn): Turn {
  const {question, shown, guideUntil} = turn;
  const end = Math.min(guideUntil ?? 0, question.steps.length - 1);
  return shown < end && !isAskable(question, shown)
    ? passTellingSteps({...turn, shown: shown + 1})
    : turn;
}

/** `fade` is null for an unguided question. Help already given still counts. */
export function startTurn(
  question: Question,
  fade: number | null,
  {shown, stumbled} = {shown: 0, stumbled: false},
): Turn {
  return passTellingSteps({
    question,
    shown,
    freshFrom: null,
    guideUntil: fade === null ? null : guideLimit(question, fade),
    stumbled,
  });
}

export function showNextStep(turn: Turn): Turn {
  const {question, shown} = turn;
  return shown === question.steps.length
    ? turn
    : passTellingSteps({...turn, shown: shown + 1, freshFrom: shown});
}

/** The step that Guide me has reached, unless the rest is up to the learner. */
export function guidedStep({
  question,
  shown,
  guideUntil,
}: Turn): Step | undefined {
  return shown < (guideUntil ?? 0) ? question.steps[shown] : undefined;
}

/** The value to type now, when that is a step's and not the whole answer. */
export function askedValue(turn: Turn): number | undefined {
  return isAskable(turn.question, turn.shown)
    ? guidedStep(turn)?.calculation?.value
    : undefined;
}

export function fadeAfter(fade: number, {stumbled}: Turn): number {
  return stumbled ? Math.max(0, fade - 1) : Math.min(FULL_FADE, fade + 1);
}
