import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACE} from '../../config/scales';
import {useLook} from '../../hooks/useLook';
import {percentText, secondsText} from '../../i18n/formats';
import {TECHNIQUE_IDS, type TechniqueId} from '../../types/curriculum';
import type {Learner} from '../../types/records';
import {speedTrend} from '../../utils/advice';
import {byTechnique} from '../../utils/recentForm';
import {figuresOf, totalsOf} from '../../utils/stats';
import {Card} from '../common/Card';
import {Stars} from '../common/Stars';
import {shapes} from '../common/surfaces';
import {Text} from '../common/Text';

interface TechniqueFiguresProps {
  learner: Learner;
}

export function TechniqueFigures({
  learner: {attempts, progress},
}: TechniqueFiguresProps) {
  const {t} = useTranslation();
  const {palette, zoom} = useLook();
  const totals = totalsOf(attempts);
  const recent = byTechnique(attempts.recent);
  const figure = [styles.figure, {width: 54 * zoom}];

  function row(id: TechniqueId, index: number) {
    const {accuracy, averageMs, practised} = figuresOf(totals[id]);
    const trend = speedTrend(recent[id]);
    const words = {
      name: t(`techniques.${id}.name`),
      accuracy: percentText(t, accuracy),
      time: secondsText(t, averageMs),
      stars: t('common.stars', {n: progress[id].bestStars}),
    };
    const remarks = [
      ...(trend ? [t(`stats.trends.${trend}`)] : []),
      ...(practised > 0 ? [t('stats.practisedCount', {n: practised})] : []),
    ];
    const filled = {
      width: `${accuracy ?? 0}%` as const,
      backgroundColor: palette.action,
    };
    return (
      <View
        key={id}
        testID={`stats-row-${index + 1}`}
        accessible
        role="group"
        aria-label={[t('stats.row', words), ...remarks].join(', ')}>
        <Text weight="medium">{words.name}</Text>
        <View style={shapes.row}>
          <View
            style={[styles.bar, shapes.fill, {backgroundColor: palette.edge}]}>
            <View style={[styles.bar, filled]} />
          </View>
          <Text fixed style={figure}>
            {words.accuracy}
          </Text>
          <Text fixed style={figure}>
            {words.time}
          </Text>
          <Stars count={progress[id].bestStars} size={18} />
        </View>
        {remarks.length > 0 && (
          <Text size="small" tone={trend === 'faster' ? 'good' : 'inkSoft'}>
            {remarks.join(' · ')}
          </Text>
        )}
      </View>
    );
  }

  return (
    <Card title={t('stats.byTechnique')} style={styles.list}>
      <Text size="small" tone="inkSoft" style={styles.legend}>
        {t('stats.legend')}
      </Text>
      {TECHNIQUE_IDS.map(row)}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: {gap: SPACE.m},
  legend: {marginTop: -SPACE.s},
  bar: {height: 10, borderRadius: RADIUS.round},
  figure: {textAlign: 'right'},
});
