import {useEffect, useEffectEvent, useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {QUESTIONS_PER_RUN} from '../../config/rules';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useClips} from '../../hooks/useClips';
import {useEntry} from '../../hooks/useEntry';
import {useObserved} from '../../hooks/useObserved';
import {useTimedRun} from '../../hooks/useTimedRun';
import {askingText, spoken} from '../../i18n/questionText';
import type {Question} from '../../types/questions';
import {isCorrect} from '../../utils/answerEntry';
import type {TimedAnswer, TimedRun} from '../../utils/timedRun';
import {QuestionBody} from '../common/question/QuestionBody';
import {Frame} from '../layout/Frame';
import {Header} from '../layout/Header';
import {Countdown} from './Countdown';
import {QuitGuard} from './QuitGuard';

interface TimedQuizProps {
  /** A test takes ten answers by Submit. A sprint takes each right one at once. */
  mode: 'test' | 'sprint';
  title: string;
  limitSec: number;
  questionAt(index: number): Question;
  /** The line under the header. */
  renderStatus(answers: TimedAnswer[]): ReactNode;
  onFinish(run: TimedRun): void;
}

export function TimedQuiz({
  mode,
  title,
  limitSec,
  questionAt,
  renderStatus,
  onFinish,
}: TimedQuizProps) {
  const {t} = useTranslation();
  const play = useClips();
  const entry = useEntry();
  const count = mode === 'test' ? QUESTIONS_PER_RUN : Infinity;
  const {run, advance} = useTimedRun(limitSec, count);
  const answers = useObserved(run, state => state.answers);
  const isFinished = useObserved(run, state => state.finished);
  const index = Math.min(answers.length, count - 1);
  const question = questionAt(index);
  useAnnouncement(spoken(t, askingText(t, question)));

  // From an effect, so that the quit guard has been lowered first.
  const finish = useEffectEvent(() => onFinish(run.get()));
  useEffect(() => {
    if (isFinished) {
      finish();
    }
  }, [isFinished]);

  function answer(given: string | null) {
    if (given !== null) {
      entry.clear();
      advance({index, entry: given});
    }
  }
  function takeIfRight() {
    if (isCorrect(question, entry.ready() ?? '')) {
      play('right');
      answer(entry.ready());
    }
  }

  const header = useMemo(
    () => (
      <Header title={title} quitLabel={t('quit.confirm')}>
        <Countdown run={run} />
      </Header>
    ),
    [t, title, run],
  );
  return (
    <Frame>
      {header}
      {renderStatus(answers)}
      <QuestionBody
        mode={mode}
        question={question}
        entry={entry}
        on={
          mode === 'test'
            ? {enter: () => answer(entry.ready())}
            : {typed: takeIfRight, skip: () => answer(entry.ready() ?? '')}
        }
      />
      <QuitGuard isUp={!isFinished} question={t(`quit.${mode}`)} />
    </Frame>
  );
}
