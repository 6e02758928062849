import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../hooks/useServices';
import {reviewQuestions} from '../../techniques/reviewQuestions';
import {TECHNIQUE_IDS} from '../../types/curriculum';
import type {ScreenProps} from '../../types/routes';
import {dateKeyAt} from '../../utils/dates';
import {Button} from '../common/Button';
import {Note} from '../common/Note';
import {TechniqueCard} from '../common/TechniqueCard';
import {Header} from '../layout/Header';
import {Screen} from '../layout/Screen';
import {ReviewRun} from './ReviewRun';

export function ReviewScreen({navigation}: ScreenProps<'Review'>) {
  const {t} = useTranslation();
  const {store, now, newSeed} = useServices();
  const [items] = useState(() =>
    reviewQuestions(store.get().learner, dateKeyAt(now()), newSeed()),
  );
  if (items.length > 0) {
    return (
      <ReviewRun
        items={items}
        onFinish={answers => navigation.replace('ReviewSummary', {answers})}
      />
    );
  }

  const [techniqueId] = TECHNIQUE_IDS;
  return (
    <Screen
      header={<Header title={t('review.title')} />}
      footer={
        <Button
          kind="main"
          label={t('review.firstLesson')}
          onPress={() => navigation.replace('Learn', {techniqueId})}
        />
      }>
      <Note
        icon="refresh"
        title={t('review.emptyTitle')}
        text={t('review.emptyText')}
      />
      <TechniqueCard techniqueId={techniqueId} />
    </Screen>
  );
}
