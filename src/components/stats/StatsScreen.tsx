import {useTranslation} from 'react-i18next';
import {useLearner} from '../../hooks/useLearner';
import {useToday} from '../../hooks/useToday';
import {percentText} from '../../i18n/formats';
import {TECHNIQUE_IDS} from '../../types/curriculum';
import type {ScreenProps} from '../../types/routes';
import {slipHabits, upNext} from '../../utils/advice';
import {ALL_STARS, starCount} from '../../utils/progress';
import {overallFigures} from '../../utils/stats';
import {shownStreak} from '../../utils/streak';
import {Button} from '../common/Button';
import {FIGURE_WIDTH, FigureTile} from '../common/FigureTile';
import {Note} from '../common/Note';
import {Wrap} from '../common/Wrap';
import {Header} from '../layout/Header';
import {Later} from '../layout/Later';
import {Screen} from '../layout/Screen';
import {MilestoneList} from './MilestoneList';
import {ScoreGraph} from './ScoreGraph';
import {TechniqueFigures} from './TechniqueFigures';

export function StatsScreen({navigation}: ScreenProps<'Stats'>) {
  const {t} = useTranslation();
  const learner = useLearner();
  const today = useToday();
  const {attempts, streak, progress, runs} = learner;
  const {timed, practised, accuracy} = overallFigures(attempts);
  const hasAttempts = timed + practised > 0;
  const [habit] = slipHabits(attempts.recent);
  const practise = () =>
    navigation.navigate('Practise', {
      techniqueId: habit?.techniqueId ?? upNext(progress) ?? TECHNIQUE_IDS[0],
      slip: habit?.slip,
    });

  return (
    <Screen
      header={<Header title={t('stats.title')} />}
      second={
        <Later>
          {hasAttempts && <TechniqueFigures learner={learner} />}
          <MilestoneList learner={learner} />
        </Later>
      }>
      {hasAttempts ? (
        <>
          <Wrap least={FIGURE_WIDTH}>
            <FigureTile
              label={t('stats.currentStreak')}
              value={`${shownStreak(streak, today)}`}
            />
            <FigureTile
              label={t('stats.longestStreak')}
              value={`${streak.longest}`}
            />
            <FigureTile
              label={t('stats.stars')}
              value={`${starCount(progress)}/${ALL_STARS}`}
            />
          </Wrap>
          <Wrap least={FIGURE_WIDTH}>
            <FigureTile label={t('stats.timed')} value={`${timed}`} />
            <FigureTile
              label={t('stats.accuracy')}
              value={percentText(t, accuracy)}
            />
            <FigureTile label={t('stats.practised')} value={`${practised}`} />
          </Wrap>
          <ScoreGraph runs={runs} today={today} />
        </>
      ) : (
        <Note
          icon="chart-line"
          title={t('stats.empty')}
          text={t('stats.emptyHelp')}>
          <Button
            kind="main"
            label={t('technique.practise')}
            onPress={practise}
          />
        </Note>
      )}
      {habit && (
        <Note
          icon="target"
          title={t('stats.commonSlip')}
          text={t('stats.slipSeen', {
            count: habit.count,
            slip: t(`slips.${habit.slip}.name`),
            name: t(`techniques.${habit.techniqueId}.name`),
          })}>
          <Button label={t('stats.practiseSlip')} onPress={practise} />
        </Note>
      )}
    </Screen>
  );
}
