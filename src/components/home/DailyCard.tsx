import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {QUESTIONS_PER_RUN} from '../../config/rules';
import {RADIUS, SPACE} from '../../config/scales';
import {useLook} from '../../hooks/useLook';
import {weekdayLetter} from '../../i18n/formats';
import type {DateKey, Learner} from '../../types/records';
import {dailyPlanFor, dailyScores} from '../../utils/daily';
import {Icon} from '../common/Icon';
import {Springy} from '../common/Springy';
import {shapes, surface} from '../common/surfaces';
import {Text} from '../common/Text';

const STATE_ICONS = {
  locked: 'lock',
  available: 'play',
  done: 'replay',
} as const;

interface DailyCardProps {
  learner: Learner;
  today: DateKey;
  onPress(): void;
}

export function DailyCard({learner, today, onPress}: DailyCardProps) {
  const {t} = useTranslation();
  const {palette, target, isCramped} = useLook();
  const plan = dailyPlanFor(learner, today);
  const week = dailyScores(learner.runs, today, 7);
  const score = week.at(-1)?.score;
  const state = !plan ? 'locked' : score === undefined ? 'available' : 'done';
  const count = Math.min(QUESTIONS_PER_RUN, plan?.techniqueIds.length ?? 0);
  const status = t(`daily.${state}`, {count, score});
  const played = week.filter(day => day.score !== undefined).length;
  const tone = plan ? 'onAction' : 'inkSoft';
  const disc = {width: target + SPACE.s, height: target + SPACE.s};

  return (
    <Springy
      testID="daily-card"
      aria-label={`${t('daily.title')}. ${status}. ${t('daily.week', {played})}`}
      disabled={!plan}
      onPress={onPress}
      style={[shapes.raised, styles.card, surface(palette, plan !== null)]}>
      <View style={shapes.row}>
        <View style={shapes.fill}>
          <Text size="lead" weight="bold" tone={plan ? tone : 'ink'}>
            {t('daily.title')}
          </Text>
          <Text tone={tone}>{status}</Text>
        </View>
        {!isCramped && (
          <View style={[shapes.round, shapes.centred, surface(palette), disc]}>
            <Icon
              name={STATE_ICONS[state]}
              tone={plan ? 'action' : tone}
              size={30}
            />
          </View>
        )}
      </View>
      <View style={styles.week}>
        {week.map(day => (
          <View key={day.date} style={shapes.centred}>
            <Icon
              name={day.score === undefined ? 'circle-outline' : 'check-circle'}
              tone={tone}
            />
            <Text
              size="small"
              weight={day.date === today ? 'bold' : 'regular'}
              tone={tone}
              fixed>
              {weekdayLetter(t, day.date)}
            </Text>
          </View>
        ))}
      </View>
    </Springy>
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: RADIUS.card, padding: SPACE.l, gap: SPACE.m},
  week: {flexDirection: 'row', justifyContent: 'space-between'},
});
