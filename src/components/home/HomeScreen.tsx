import {useTranslation} from 'react-i18next';
import {useLearner} from '../../hooks/useLearner';
import {useObserved} from '../../hooks/useObserved';
import {useServices} from '../../hooks/useServices';
import {useToday} from '../../hooks/useToday';
import type {ScreenProps} from '../../types/routes';
import {dueTechniques} from '../../utils/review';
import {shownStreak} from '../../utils/streak';
import {Button} from '../common/Button';
import {MilestoneNews} from '../feedback/MilestoneNews';
import {Screen} from '../layout/Screen';
import {AdBanner} from './AdBanner';
import {DailyCard} from './DailyCard';
import {HomeHeader} from './HomeHeader';
import {ModeButtons} from './ModeButtons';
import {TechniqueList} from './TechniqueList';
import {UpNextCard} from './UpNextCard';

export function HomeScreen({navigation}: ScreenProps<'Home'>) {
  const {t} = useTranslation();
  const {store} = useServices();
  const learner = useLearner();
  const today = useToday();
  const isUnread = useObserved(store, state => state.access === 'unreadable');

  return (
    <Screen
      header={<HomeHeader streak={shownStreak(learner.streak, today)} />}
      second={<TechniqueList progress={learner.progress} />}
      footer={<AdBanner />}>
      {isUnread && (
        <Button
          icon="refresh"
          label={t('storage.loadAgain')}
          onPress={store.open}
        />
      )}
      <MilestoneNews />
      <DailyCard
        learner={learner}
        today={today}
        onPress={() => navigation.navigate('Daily')}
      />
      <ModeButtons dueCount={dueTechniques(learner, today).length} />
      <UpNextCard progress={learner.progress} />
    </Screen>
  );
}
