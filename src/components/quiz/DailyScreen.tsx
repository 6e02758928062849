import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../hooks/useServices';
import {dailyQuestions} from '../../techniques/questionSets';
import {dailyPlanFor} from '../../utils/daily';
import {dateKeyAt} from '../../utils/dates';
import {GradedQuiz} from './GradedQuiz';

export function DailyScreen() {
  const {t} = useTranslation();
  const {store, now} = useServices();
  const [paper] = useState(() => {
    // Nothing leads here until a test has been passed, so there is a plan.
    const plan = dailyPlanFor(store.get().learner, dateKeyAt(now()))!;
    return {plan, date: plan.date, questions: dailyQuestions(plan)};
  });
  return <GradedQuiz title={t('daily.title')} techniqueId={null} {...paper} />;
}
