import {useState} from 'react';
import type {Level, SlipId} from '../types/curriculum';
import type {Question} from '../types/questions';
import type {Attempt} from '../types/records';
import {recordAttempts} from '../utils/learner';
import {askedValue, showNextStep, type Turn} from '../utils/turn';
import {useAttemptMaker} from './useAttemptMaker';
import {useClips} from './useClips';
import {useEntry} from './useEntry';
import {useServices} from './useServices';
import {useStopwatch} from './useStopwatch';

export type Verdict =
  {kind: 'right'; question: Question} | {kind: 'wrong'; slip?: SlipId};

export interface Round {
  turn: Turn;
  level: Level;
  /** The attempts at this question so far. */
  attempts?: Attempt[];
  /** Help that is not a step, such as Review's "Which trick fits?" */
  extraHints?: number;
  verdict?: Verdict;
}

/**
 * Check, Hint and Skip for any untimed mode. `deal` gives the round that
 * follows a finished one, or nothing when the mode is over.
 */
export function usePractice(
  first: () => Round,
  deal: (finished: Round) => Round | undefined,
) {
  const {store} = useServices();
  const play = useClips();
  const attemptAt = useAttemptMaker('practice');
  const stopwatch = useStopwatch();
  const entry = useEntry();
  const [round, setRound] = useState(first);
  const {turn, level, attempts = [], extraHints = 0} = round;

  function begin(next: Round | undefined, verdict?: Verdict) {
    entry.clear();
    stopwatch.restart();
    if (next) {
      setRound({...next, verdict});
    }
  }

  function reject(changed: Round, slip?: SlipId) {
    play('wrong');
    entry.markWrong();
    const stumbled = {...changed.turn, stumbled: true};
    setRound({...changed, turn: stumbled, verdict: {kind: 'wrong', slip}});
  }

  function markWhole(given: string) {
    const attempt = {
      ...attemptAt(turn.question, {entry: given, timeMs: stopwatch.read()}),
      hintsUsed: turn.shown + extraHints,
      firstTry: attempts.length === 0,
      level,
    };
    // A guided question counts as one attempt, however often it is checked.
    if (attempt.firstTry || turn.guideUntil === null) {
      store.update(recordAttempts([attempt]));
    }
    const checked = {...round, attempts: [...attempts, attempt]};
    if (attempt.correct) {
      play('right');
      begin(deal(checked), {kind: 'right', question: turn.question});
    } else {
      reject(checked, attempt.slip);
    }
  }

  function reveal(from: Turn) {
    if (askedValue(turn) !== undefined) {
      entry.clear();
    }
    setRound({...round, turn: showNextStep(from), verdict: undefined});
  }

  function enter() {
    const given = entry.ready();
    const asked = askedValue(turn);
    if (given === null) {
      return;
    }
    if (asked === undefined) {
      markWhole(given);
    } else if (given === `${asked}`) {
      reveal(turn);
    } else {
      reject(round);
    }
  }

  function hint() {
    if (turn.shown < turn.question.steps.length) {
      reveal({...turn, stumbled: true});
    }
  }

  const skip = () => begin(deal(round));
  return {round, setRound, begin, entry, on: {enter, hint, skip}};
}

export type Practice = ReturnType<typeof usePractice>;
