import {useTranslation} from 'react-i18next';
import {useLearner} from '../../hooks/useLearner';
import {TECHNIQUE_IDS} from '../../types/curriculum';
import type {SprintTopic} from '../../types/records';
import type {ScreenProps} from '../../types/routes';
import {mixTechniques} from '../../utils/review';
import {Heading} from '../common/Heading';
import {Icon} from '../common/Icon';
import {ListRow} from '../common/ListRow';
import {Note} from '../common/Note';
import {TechniqueRow} from '../common/TechniqueRow';
import {Header} from '../layout/Header';
import {LongList} from '../layout/LongList';
import {Screen} from '../layout/Screen';

export function SprintsScreen({navigation}: ScreenProps<'Sprints'>) {
  const {t} = useTranslation();
  const learner = useLearner();

  function rowFor(topic: SprintTopic) {
    const n = learner.awards.sprintBests[topic];
    return {
      detail: n === undefined ? t('sprint.noBest') : t('sprint.best', {n}),
      onPress: () => navigation.navigate('Sprint', {topic}),
    };
  }
  return (
    <Screen
      header={<Header title={t('sprint.title')} />}
      second={
        <>
          <Heading>{t('sprint.oneTechnique')}</Heading>
          <LongList>
            {TECHNIQUE_IDS.map(id => (
              <TechniqueRow key={id} techniqueId={id} {...rowFor(id)} />
            ))}
          </LongList>
        </>
      }>
      <Note
        icon="timer-outline"
        title={t('sprint.rulesTitle')}
        text={t('sprint.rules')}
      />
      <ListRow
        kind="main"
        lead={<Icon name="lightning-bolt" tone="onAction" size={32} />}
        title={t('sprint.mixOf', {n: mixTechniques(learner).length})}
        {...rowFor('mix')}
      />
    </Screen>
  );
}
