import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useAttemptMaker} from '../../hooks/useAttemptMaker';
import {useServices} from '../../hooks/useServices';
import type {Question} from '../../types/questions';
import type {DailyPlan, TestRun} from '../../types/records';
import type {Navigation} from '../../types/routes';
import {isDailyDone} from '../../utils/daily';
import {givenAnswer} from '../../utils/givenAnswer';
import {gradeRun, openRun} from '../../utils/grading';
import {abandonOpenRuns, beginRun, completeRun} from '../../utils/learner';
import type {TimedRun} from '../../utils/timedRun';
import {allowed, runLimitSec} from '../../utils/timeLimits';
import {QuestionProgress} from '../common/question/QuestionProgress';
import {TimedQuiz} from './TimedQuiz';

const UNANSWERED = {entry: '', timeMs: 0};

interface GradedQuizProps extends Pick<TestRun, 'techniqueId' | 'date'> {
  title: string;
  questions: Question[];
  plan?: DailyPlan;
}

/** A Test or a Daily Challenge: ten questions that are saved with their result. */
export function GradedQuiz({
  title,
  questions,
  techniqueId,
  date,
  plan,
}: GradedQuizProps) {
  const navigation = useNavigation<Navigation>();
  const {store, newId} = useServices();
  const [opened] = useState(() => openRun(newId(), techniqueId, date));
  const attemptAt = useAttemptMaker(opened.kind);
  const limitSec = runLimitSec(questions);
  const allowedSec = allowed(limitSec, store.get().learner.settings);

  useEffect(() => {
    store.update(beginRun(opened, plan));
    return () => store.update(abandonOpenRuns);
  }, [store, opened, plan]);

  function finish({answers, usedMs}: TimedRun) {
    const attempts = questions.map((each, i) =>
      attemptAt(each, answers[i] ?? UNANSWERED),
    );
    const run = gradeRun(opened, attempts, usedMs, limitSec);
    const {progress, runs} = store.get().learner;
    const before = techniqueId && progress[techniqueId];
    store.update(completeRun(run, attempts));
    navigation.replace('Result', {
      run,
      limitSec,
      allowedSec,
      answers: questions.map((question, i) =>
        givenAnswer(question, attempts[i]),
      ),
      isNewBest: before !== null && run.stars > before.bestStars,
      isFirstPass: before !== null && run.passed && !before.passed,
      isRetry: run.kind === 'daily' && isDailyDone(runs, date),
    });
  }

  return (
    <TimedQuiz
      mode="test"
      title={title}
      limitSec={allowedSec}
      questionAt={index => questions[index]!}
      renderStatus={({length}) => (
        <QuestionProgress n={Math.min(length + 1, questions.length)} />
      )}
      onFinish={finish}
    />
  );
}
