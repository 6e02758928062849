import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../config/scales';
import {
  calculationSpans,
  partialText,
  sentences,
} from '../../i18n/questionText';
import type {Question} from '../../types/questions';
import {Maths} from '../common/Maths';
import {Prose} from '../common/Prose';
import {Well} from '../common/Well';

interface HintStepProps {
  question: Question;
  index: number;
  isLatest: boolean;
}

export const HintStep = memo(function Hint({
  question,
  index,
  isLatest,
}: HintStepProps) {
  const {t} = useTranslation();
  const {text, calculation} = question.steps[index]!;
  const tone = isLatest ? 'ink' : 'inkSoft';
  // Bars keep the columns apart: "7 15 8" would read as one number.
  const sofar = partialText(question, index + 1).replace(
    /([\d_]) (?=−?[\d_])/g,
    '$1 | ',
  );
  return (
    <Well testID="hint-step" style={!isLatest && styles.earlier}>
      <Prose tone={tone}>{sentences(t, text)}</Prose>
      <View style={styles.sums}>
        {calculation && <Maths>{calculationSpans(calculation)}</Maths>}
        <Maths tone={tone} style={styles.sofar}>
          {sofar}
        </Maths>
      </View>
    </Well>
  );
});

const styles = StyleSheet.create({
  earlier: {backgroundColor: 'transparent'},
  sums: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.l},
  sofar: {flexGrow: 1, textAlign: 'right'},
});
