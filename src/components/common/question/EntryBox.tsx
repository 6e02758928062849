import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, StyleSheet, View} from 'react-native';
import {DURATIONS} from '../../../config/motion';
import {RADIUS, SPACE} from '../../../config/scales';
import type {Entry} from '../../../hooks/useEntry';
import {useLook} from '../../../hooks/useLook';
import {useObserved} from '../../../hooks/useObserved';
import {keyframes, useTimeline} from '../../../hooks/useTimeline';
import {plainText, spoken} from '../../../i18n/questionText';
import type {Span} from '../../../types/text';
import {showEntry} from '../../../utils/answerEntry';
import {fontToFit} from '../../../utils/sizes';
import {CARD_INSET} from '../Card';
import {Icon} from '../Icon';
import {Maths} from '../Maths';
import {shapes} from '../surfaces';
import {Text} from '../Text';
import {typeset} from '../typeset';

/** The box's own border and padding, and the cross beside a wrong entry. */
const TRIMMINGS = 48;

interface EntryBoxProps {
  entry: Entry;
  /** The small sum being asked, when it is a step and not the whole answer. */
  ask?: Span[];
  height: number;
}

/** The only component that a key press re-renders. */
function Typed({entry, ask, height}: EntryBoxProps) {
  const {t} = useTranslation();
  const {paneWidth} = useLook();
  const typed = showEntry(useObserved(entry, ({text}) => text));
  const lead = ask && [...ask, {text: ' ='}];
  const size = fontToFit(
    plainText(lead ?? []) + typed.padEnd(2, '0'),
    paneWidth - CARD_INSET - TRIMMINGS,
    height * 0.6,
  );
  return (
    <>
      {lead && (
        <Maths testID="ask" size={size}>
          {lead}
        </Maths>
      )}
      <Text
        testID="answer"
        role="math"
        aria-label={t('question.entry', {entry: spoken(t, typed || '_')})}
        weight="bold"
        size={size}
        style={[styles.typed, {minHeight: size}]}>
        {typeset(t, typed)}
      </Text>
    </>
  );
}

export const EntryBox = memo(function EntryFrame(props: EntryBoxProps) {
  const {palette} = useLook();
  const isWrong = useObserved(props.entry, state => state.isWrong);
  const shake = useTimeline(DURATIONS.shake, isWrong);
  const look = {
    height: props.height,
    backgroundColor: palette.well,
    borderColor: isWrong ? palette.bad : palette.action,
    transform: [
      {
        translateX: keyframes(
          shake,
          [0, 0],
          [0.2, -7],
          [0.5, 6],
          [0.75, -3],
          [1, 0],
        ),
      },
    ],
  };
  return (
    <Animated.View style={[styles.box, shapes.centred, look]}>
      <Typed {...props} />
      {isWrong ? (
        <Icon name="close-circle" tone="bad" size={20} />
      ) : (
        <View style={[styles.caret, {backgroundColor: palette.action}]} />
      )}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    gap: SPACE.s,
    borderWidth: 3,
    borderRadius: RADIUS.button,
  },
  typed: {minWidth: 1},
  caret: {width: 3, height: '50%', marginLeft: -SPACE.xs, borderRadius: 2},
});
