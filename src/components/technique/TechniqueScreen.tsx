import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {IconName} from '../../config/icons';
import {useLearner} from '../../hooks/useLearner';
import {useLook} from '../../hooks/useLook';
import {percentText, secondsText} from '../../i18n/formats';
import {TECHNIQUE_IDS} from '../../types/curriculum';
import type {ScreenProps} from '../../types/routes';
import {nextActivity, type Activity} from '../../utils/advice';
import {orderOf} from '../../utils/curriculum';
import {figuresOf, totalsOf} from '../../utils/stats';
import {testLimitSec, thirdStarClock} from '../../utils/timeLimits';
import {FIGURE_WIDTH, FigureTile} from '../common/FigureTile';
import {Icon} from '../common/Icon';
import {ListRow} from '../common/ListRow';
import {Stars} from '../common/Stars';
import {TechniqueCard} from '../common/TechniqueCard';
import {Wrap} from '../common/Wrap';
import {MilestoneNews} from '../feedback/MilestoneNews';
import {Header} from '../layout/Header';
import {Screen} from '../layout/Screen';

const ROUTES = {learn: 'Learn', practise: 'Practise', test: 'Test'} as const;

export function TechniqueScreen({navigation, route}: ScreenProps<'Technique'>) {
  const {t} = useTranslation();
  const {isWide} = useLook();
  const {techniqueId} = route.params;
  const learner = useLearner();
  const {bestStars, testUnlocked, learnViewed} = learner.progress[techniqueId];
  const figures = figuresOf(totalsOf(learner.attempts)[techniqueId]);
  const suggested = nextActivity(learner, techniqueId);
  const place = {n: orderOf(techniqueId), total: TECHNIQUE_IDS.length};

  function row(
    activity: Activity,
    icon: IconName,
    detail: string,
    isLocked = false,
  ) {
    const isMain = activity === suggested;
    const tone = isMain ? 'onAction' : isLocked ? 'inkSoft' : 'ink';
    return (
      <ListRow
        kind={isMain ? 'main' : 'big'}
        lead={<Icon name={icon} tone={tone} size={32} />}
        title={t(`technique.${activity}`)}
        detail={detail}
        end={isLocked ? <Icon name="lock" tone="inkSoft" /> : undefined}
        disabled={isLocked}
        style={[isLocked && styles.locked, isWide && styles.tall]}
        onPress={() => navigation.navigate(ROUTES[activity], {techniqueId})}
      />
    );
  }
  const time = thirdStarClock(testLimitSec(techniqueId));
  const testDetail = testUnlocked
    ? t('technique.forThreeStars', {time})
    : t('technique.locked');

  return (
    <Screen
      header={<Header title={t('technique.title', place)} />}
      second={
        <>
          {row(
            'learn',
            'school',
            t(learnViewed ? 'technique.learnAgain' : 'technique.learnDetail'),
          )}
          {row('practise', 'dumbbell', t('technique.practiseDetail'))}
          {row('test', 'timer-outline', testDetail, !testUnlocked)}
        </>
      }>
      <MilestoneNews />
      <TechniqueCard techniqueId={techniqueId} />
      <Wrap least={FIGURE_WIDTH}>
        <FigureTile
          label={t('technique.bestStars')}
          value={t('common.stars', {n: bestStars})}>
          <Stars count={bestStars} size={26} />
        </FigureTile>
        <FigureTile
          label={t('stats.accuracy')}
          value={percentText(t, figures.accuracy)}
        />
        <FigureTile
          label={t('stats.averageTime')}
          value={secondsText(t, figures.averageMs)}
        />
      </Wrap>
    </Screen>
  );
}

const styles = StyleSheet.create({
  locked: {borderStyle: 'dashed', borderBottomWidth: 2},
  tall: {flexGrow: 1, paddingHorizontal: 32, columnGap: 24},
});
