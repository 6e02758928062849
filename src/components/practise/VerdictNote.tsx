import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../config/scales';
import type {Verdict} from '../../hooks/usePractice';
import {plainText, solvedSpans} from '../../i18n/questionText';
import {Card} from '../common/Card';
import {Icon} from '../common/Icon';
import {Maths} from '../common/Maths';
import {shapes} from '../common/surfaces';
import {Text} from '../common/Text';

interface VerdictNoteProps {
  verdict: Verdict;
  canHint: boolean;
}

export function VerdictNote({verdict, canHint}: VerdictNoteProps) {
  const {t} = useTranslation();
  if (verdict.kind === 'right') {
    return (
      <View style={[shapes.centred, styles.right]}>
        <Icon name="check-circle" tone="good" size={20} />
        <Text weight="bold" tone="good">
          {t('practise.right')}
        </Text>
        <Maths weight="regular">
          {plainText(solvedSpans(t, verdict.question))}
        </Maths>
      </View>
    );
  }
  return (
    <Card edge="bad" style={styles.wrong}>
      <Text weight="bold" tone="bad" centred>
        {t('common.tryAgain')}
      </Text>
      {verdict.slip ? (
        <Text testID="slip" centred>
          {t(`slips.${verdict.slip}.nudge`)}
        </Text>
      ) : (
        canHint && <Text centred>{t('practise.offerHint')}</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  right: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.s,
    padding: SPACE.xs,
  },
  wrong: {gap: 0, paddingVertical: SPACE.s},
});
