import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../hooks/useServices';
import {exampleQuestion} from '../../techniques/questions';
import {createDealer} from '../../techniques/questionSets';
import type {ScreenProps} from '../../types/routes';
import {markLearnViewed} from '../../utils/learner';
import {ButtonRow} from '../common/ButtonRow';
import {Note} from '../common/Note';
import {Text} from '../common/Text';
import {Walkthrough} from './Walkthrough';

export function LearnScreen({navigation, route}: ScreenProps<'Learn'>) {
  const {t} = useTranslation();
  const {store, newSeed} = useServices();
  const {techniqueId} = route.params;
  const words = `techniques.${techniqueId}` as const;
  const [deal] = useState(() => createDealer(newSeed()));
  const [question, setQuestion] = useState(() => exampleQuestion(techniqueId));
  // A plain example is always followed by one with a catch.
  const showAnother = () =>
    setQuestion(
      deal({techniqueId, level: 'standard', awkward: !question.awkward}),
    );

  return (
    <Walkthrough
      question={question}
      onFinish={() => store.update(markLearnViewed(techniqueId))}
      onward={{
        label: t('practise.guide'),
        onPress: () =>
          navigation.replace('Practise', {techniqueId, guided: true}),
      }}
      above={<Text>{t(`${words}.how`)}</Text>}
      below={
        <>
          <ButtonRow
            buttons={[
              {
                icon: 'shape-outline',
                label: t('why.title'),
                onPress: () => navigation.navigate('Why', {techniqueId}),
              },
              {
                icon: 'dice-5-outline',
                label: t('learn.another'),
                onPress: showAnother,
              },
            ]}
          />
          <Note
            icon="target"
            title={t('learn.when')}
            text={t(`${words}.when`)}
          />
          <Note
            icon="alert-circle-outline"
            title={t('learn.watch')}
            text={t(`${words}.watch`)}
          />
        </>
      }
    />
  );
}
