import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {QUESTIONS_PER_RUN} from '../../config/rules';
import {useObserved} from '../../hooks/useObserved';
import {useTimedRun} from '../../hooks/useTimedRun';
import type {TimedRun} from '../../utils/timedRun';
import {Frame} from '../layout/Frame';
import {Header} from '../layout/Header';
import {Countdown} from './Countdown';
import {QuitGuard} from './QuitGuard';
import {TimedQuestion, type TimedQuestionProps} from './TimedQuestion';

interface TimedQuizProps extends Omit<TimedQuestionProps, 'timer'> {
  title: string;
  limitSec: number;
  onFinish(run: TimedRun): void;
}

export function TimedQuiz({
  title,
  limitSec,
  onFinish,
  ...rest
}: TimedQuizProps) {
  const {t} = useTranslation();
  const count = rest.mode === 'test' ? QUESTIONS_PER_RUN : Infinity;
  const timer = useTimedRun(limitSec, count);
  const isFinished = useObserved(timer.run, state => state.finished);

  // From an effect, so that the quit guard has been lowered first.
  const finish = useEffectEvent(() => onFinish(timer.run.get()));
  useEffect(() => {
    if (isFinished) {
      finish();
    }
  }, [isFinished]);

  return (
    <Frame>
      <Header title={title} quitLabel={t('quit.confirm')}>
        <Countdown run={timer.run} />
      </Header>
      <TimedQuestion timer={timer} {...rest} />
      <QuitGuard isUp={!isFinished} question={t(`quit.${rest.mode}`)} />
    </Frame>
  );
}
