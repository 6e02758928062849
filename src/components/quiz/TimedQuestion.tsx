import {type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useClips} from '../../hooks/useClips';
import {useEntry} from '../../hooks/useEntry';
import {useObserved} from '../../hooks/useObserved';
import type {useTimedRun} from '../../hooks/useTimedRun';
import {askingText, spoken} from '../../i18n/questionText';
import type {Question} from '../../types/questions';
import {isCorrect} from '../../utils/answerEntry';
import type {TimedAnswer} from '../../utils/timedRun';
import {QuestionBody} from '../common/question/QuestionBody';

export interface TimedQuestionProps {
  timer: ReturnType<typeof useTimedRun>;
  /** A test takes each answer by Submit. A sprint takes a right one at once. */
  mode: 'test' | 'sprint';
  questionAt(index: number): Question;
  /** The line under the header. */
  renderStatus(answers: TimedAnswer[]): ReactNode;
}

/** The part of a timed run that changes from one question to the next. */
export function TimedQuestion({
  timer: {run, advance},
  mode,
  questionAt,
  renderStatus,
}: TimedQuestionProps) {
  const {t} = useTranslation();
  const play = useClips();
  const entry = useEntry();
  const answers = useObserved(run, state => state.answers);
  const index = Math.min(answers.length, run.get().questionCount - 1);
  const question = questionAt(index);
  useAnnouncement(spoken(t, askingText(t, question)));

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

  return (
    <>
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
    </>
  );
}
