import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {QUESTIONS_PER_RUN} from '../../../config/rules';
import {useLook} from '../../../hooks/useLook';
import {Meter} from '../Meter';
import {shapes} from '../surfaces';
import {Text} from '../Text';

const COUNTER_WIDTH = 56;

interface QuestionProgressProps {
  /** From 1. */
  n: number;
}

export function QuestionProgress({n}: QuestionProgressProps) {
  const {t} = useTranslation();
  const {fullWidth, zoom} = useLook();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('question.number', {n, total: QUESTIONS_PER_RUN})}
      aria-valuemin={0}
      aria-valuemax={QUESTIONS_PER_RUN}
      aria-valuenow={n}
      style={shapes.row}>
      <Meter
        progress={n / QUESTIONS_PER_RUN}
        width={fullWidth - COUNTER_WIDTH * zoom}
        height={10}
      />
      <Text weight="medium" fixed style={styles.counter}>
        {`${n}/${QUESTIONS_PER_RUN}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({counter: {flex: 1, textAlign: 'right'}});
