import {useCallback, useEffect, useState} from 'react';
import {observable} from '../utils/observable';
import {advanceRun, startRun, type RunEvent} from '../utils/timedRun';
import {useForeground} from './useForeground';
import {useServices} from './useServices';

const TICK_MS = 200;

/** Ticks only look at the clock. They are never counted, as a phone may sleep. */
export function useTimedRun(limitSec: number, questionCount: number) {
  const {now} = useServices();
  const [run] = useState(() =>
    observable(startRun(now(), limitSec * 1000, questionCount)),
  );
  const advance = useCallback(
    (answer?: RunEvent['answer']) =>
      run.set(advanceRun(run.get(), {now: now(), answer})),
    [run, now],
  );

  useEffect(() => {
    const ticker = setInterval(() => advance(), TICK_MS);
    return () => clearInterval(ticker);
  }, [advance]);
  useForeground(() => advance());

  return {run, advance};
}
