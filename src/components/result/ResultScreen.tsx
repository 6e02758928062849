import {useTranslation} from 'react-i18next';
import {MAX_STARS, PASS_SCORE, QUESTIONS_PER_RUN} from '../../config/rules';
import {useLearner} from '../../hooks/useLearner';
import {useToday} from '../../hooks/useToday';
import type {TechniqueId} from '../../types/curriculum';
import type {ScreenProps} from '../../types/routes';
import {orderOf, techniqueAfter} from '../../utils/curriculum';
import {shownStreak} from '../../utils/streak';
import {thirdStarClock, writeClock} from '../../utils/timeLimits';
import {Text} from '../common/Text';
import {Highlight} from './Highlight';
import {LandingStars} from './LandingStars';
import {Summary} from './Summary';

export function ResultScreen({navigation, route}: ScreenProps<'Result'>) {
  const {t} = useTranslation();
  const {run, answers, limitSec, allowedSec, isNewBest, isFirstPass, isRetry} =
    route.params;
  const {techniqueId, score, stars, passed} = run;
  const {progress, streak} = useLearner();
  const today = useToday();
  const following = techniqueId && techniqueAfter(techniqueId);
  const next = following && progress[following].testUnlocked ? following : null;

  // The next technique's own page goes under its test, to be there on the way back.
  function openTest(id: TechniqueId) {
    const params = {techniqueId: id};
    const {key} = navigation.getState().routes[0]!;
    navigation.reset({
      index: 2,
      routes: [
        {key, name: 'Home'},
        {name: 'Technique', params},
        {name: 'Test', params},
      ],
    });
  }
  const retry = {
    label: t('result.retry'),
    onPress: () =>
      techniqueId
        ? navigation.replace('Test', {techniqueId})
        : navigation.replace('Daily'),
  };
  const leave = techniqueId
    ? {
        label: t('result.backToTechnique'),
        onPress: () => navigation.popTo('Technique', {techniqueId}),
      }
    : {label: t('common.home'), onPress: () => navigation.popTo('Home')};
  const nextTest = next && {
    label: t('result.nextTest'),
    onPress: () => openTest(next),
  };

  const headline = t(passed ? 'result.pass' : 'result.fail');
  const time = t('result.timeUsed', {
    used: writeClock(Math.ceil(run.totalTimeMs / 1000)),
    limit: writeClock(allowedSec),
  });
  const outOf = t('common.outOf', {n: score, total: QUESTIONS_PER_RUN});
  const days = t('common.streak', {count: shownStreak(streak, today)});

  return (
    <Summary
      subject={t(
        techniqueId ? `techniques.${techniqueId}.name` : 'daily.title',
      )}
      emblem={<LandingStars count={stars} />}
      headline={headline}
      score={`${score}/${QUESTIONS_PER_RUN}`}
      spoken={`${headline}. ${outOf}. ${t('common.stars', {n: stars})}.`}
      isTriumph={passed}
      answers={answers}
      actions={
        nextTest && passed
          ? [nextTest, retry, leave]
          : passed || !techniqueId
            ? [leave, retry]
            : [retry, leave, ...(nextTest ? [nextTest] : [])]
      }>
      <Text tone="inkSoft" centred>
        {isNewBest ? `${time} · ${t('result.newBest')}` : time}
      </Text>
      {!techniqueId && <Highlight icon="fire" tone="carry" text={days} />}
      {isRetry && <Highlight icon="replay" text={t('daily.retried')} />}
      {isFirstPass && next && (
        <Highlight
          icon="lock-open-variant-outline"
          tone="good"
          text={t('result.unlocked', {
            n: orderOf(next),
            name: t(`techniques.${next}.name`),
          })}
        />
      )}
      {!passed && (
        <Highlight icon="target" text={t('result.toPass', {n: PASS_SCORE})} />
      )}
      {score === QUESTIONS_PER_RUN && stars < MAX_STARS && (
        <Highlight
          icon="timer-outline"
          text={t('technique.forThreeStars', {time: thirdStarClock(limitSec)})}
        />
      )}
    </Summary>
  );
}
