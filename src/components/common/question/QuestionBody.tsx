import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import useLatestCallback from 'use-latest-callback';
import {SPACE} from '../../../config/scales';
import type {Entry} from '../../../hooks/useEntry';
import {useLook} from '../../../hooks/useLook';
import {useServices} from '../../../hooks/useServices';
import type {ActionKey, PadKey} from '../../../types/keys';
import type {Question} from '../../../types/questions';
import type {Span} from '../../../types/text';
import {Card} from '../Card';
import {Scroll} from '../Scroll';
import {shapes} from '../surfaces';
import {Text} from '../Text';
import {EntryBox} from './EntryBox';
import {Keypad, type KeypadProps} from './Keypad';
import {Notes} from './Notes';
import {Prompt} from './Prompt';

interface QuestionBodyProps extends Pick<KeypadProps, 'mode' | 'isOutOfHints'> {
  question: Question;
  entry: Entry;
  highlight?: number[];
  ask?: Span[];
  /** Feedback and hints, in the modes that have them. */
  notes?: ReactNode;
  on: Partial<Record<ActionKey | 'typed', () => void>>;
}

/** The prompt, the entry and the keypad: the same in every mode. */
export function QuestionBody({
  question,
  entry,
  highlight,
  ask,
  notes,
  on,
  ...keypad
}: QuestionBodyProps) {
  const {t} = useTranslation();
  const {onHardwareKey} = useServices();
  const {gap, isWide, isShort, margin, keyHeight} = useLook();

  const onKey = useLatestCallback((key: PadKey) => {
    if (key === 'enter' || key === 'hint' || key === 'skip') {
      on[key]?.();
    } else if (
      (key !== 'minus' && key !== 'remainder') ||
      key === question.extraKey
    ) {
      entry.press(key);
      on.typed?.();
    }
  });
  useEffect(() => onHardwareKey?.(onKey), [onHardwareKey, onKey]);

  const instruction = question.instruction && (
    <Text tone="inkSoft" centred>
      {t(question.instruction)}
    </Text>
  );
  const scale = keyHeight * (notes ? 1 : 1.15);
  const padding = notes ? (isShort ? SPACE.s : SPACE.m) : gap * 2.4;

  return (
    <View
      style={[
        shapes.fill,
        isWide && styles.panes,
        {gap: isWide ? margin : gap},
      ]}>
      <View style={[shapes.fill, styles.middle, {gap}]}>
        <Card
          style={[!notes && shapes.shrink, {gap, paddingVertical: padding}]}>
          {!notes && instruction && (
            <Scroll style={styles.instruction}>{instruction}</Scroll>
          )}
          <Prompt
            question={question}
            highlight={highlight}
            largest={scale * 0.76}
          />
          <EntryBox entry={entry} ask={ask} height={scale} />
        </Card>
        {notes && (
          <Notes>
            {instruction}
            {notes}
          </Notes>
        )}
      </View>
      <View style={isWide && [shapes.fill, styles.middle]}>
        <Keypad extraKey={question.extraKey} onKey={onKey} {...keypad} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: {flexDirection: 'row'},
  middle: {justifyContent: 'center'},
  instruction: {flexGrow: 0},
});
