import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../hooks/useServices';
import {testQuestions} from '../../techniques/questionSets';
import type {ScreenProps} from '../../types/routes';
import {dateKeyAt} from '../../utils/dates';
import {GradedQuiz} from './GradedQuiz';

export function TestScreen({route}: ScreenProps<'Test'>) {
  const {t} = useTranslation();
  const {now, newSeed} = useServices();
  const {techniqueId} = route.params;
  const [paper] = useState(() => ({
    date: dateKeyAt(now()),
    questions: testQuestions(techniqueId, newSeed()),
  }));
  return (
    <GradedQuiz
      title={t(`techniques.${techniqueId}.name`)}
      techniqueId={techniqueId}
      {...paper}
    />
  );
}
