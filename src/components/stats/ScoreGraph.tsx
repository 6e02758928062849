import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Path, Text as SvgText} from 'react-native-svg';
import {QUESTIONS_PER_RUN} from '../../config/rules';
import {FONTS, TEXT_SIZES} from '../../config/scales';
import {useLook} from '../../hooks/useLook';
import {dayAndMonth} from '../../i18n/formats';
import type {DateKey, TestRun} from '../../types/records';
import {dailyScores} from '../../utils/daily';
import {Card, CARD_INSET} from '../common/Card';
import {Text} from '../common/Text';

const DAYS = 30;
const MARKS = [0, QUESTIONS_PER_RUN / 2, QUESTIONS_PER_RUN];
const PAD = {left: 30, right: 6, top: 8, bottom: 26};

interface ScoreGraphProps {
  runs: TestRun[];
  today: DateKey;
}

export function ScoreGraph({runs, today}: ScoreGraphProps) {
  const {t} = useTranslation();
  const {palette, paneWidth, zoom} = useLook();
  const days = dailyScores(runs, today, DAYS);
  const width = (paneWidth - CARD_INSET) / zoom;
  const height = Math.min(width * 0.45, 240);
  const xOf = (day: number) =>
    PAD.left + (day * (width - PAD.left - PAD.right)) / (DAYS - 1);
  const yOf = (score: number) =>
    PAD.top + (1 - score / QUESTIONS_PER_RUN) * (height - PAD.top - PAD.bottom);

  const played = days.flatMap(({date, score}, i) =>
    score === undefined
      ? []
      : {
          point: `${xOf(i)} ${yOf(score)}`,
          followsOn: days[i - 1]?.score !== undefined,
          told: `${dayAndMonth(t, date)}: ${score}`,
        },
  );
  const summary = t('stats.daysPlayed', {n: played.length, total: DAYS});
  const font = {
    fill: palette.inkSoft,
    fontFamily: FONTS.regular,
    fontSize: TEXT_SIZES.small,
  };
  const pen = {
    stroke: palette.action,
    fill: 'none',
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;

  return (
    <Card title={t('stats.graph')}>
      <View
        testID="score-graph"
        accessible
        role="img"
        aria-label={[t('stats.graph'), ...played.map(day => day.told)].join(
          '. ',
        )}>
        <Svg
          width={width * zoom}
          height={height * zoom}
          viewBox={`0 0 ${width} ${height}`}>
          <Path
            d={MARKS.map(n => `M${PAD.left} ${yOf(n)}H${xOf(DAYS - 1)}`).join(
              '',
            )}
            stroke={palette.edge}
          />
          {MARKS.map(n => (
            <SvgText
              key={n}
              x={PAD.left - 10}
              y={yOf(n) + 5}
              textAnchor="end"
              {...font}>
              {n}
            </SvgText>
          ))}
          {(['start', 'middle', 'end'] as const).map((textAnchor, i) => {
            const day = Math.round((i * (DAYS - 1)) / 2);
            const {date} = days[day]!;
            return (
              <SvgText
                key={date}
                x={xOf(day)}
                y={height - 4}
                textAnchor={textAnchor}
                {...font}>
                {date === today ? t('stats.today') : dayAndMonth(t, date)}
              </SvgText>
            );
          })}
          <Path
            testID="score-line"
            d={played
              .map(day => (day.followsOn ? 'L' : 'M') + day.point)
              .join('')}
            strokeWidth={2.5}
            {...pen}
          />
          <Path
            d={played.map(day => `M${day.point}h0.01`).join('')}
            strokeWidth={7}
            {...pen}
          />
        </Svg>
      </View>
      <Text size="small" tone="inkSoft">
        {summary}
      </Text>
    </Card>
  );
}
