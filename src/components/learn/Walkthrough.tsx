import {useEffect, useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type ScrollView} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useLook} from '../../hooks/useLook';
import {solvedSpans, spoken, toldStep} from '../../i18n/questionText';
import type {Question} from '../../types/questions';
import {BoardView} from '../common/board/BoardView';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {Maths} from '../common/Maths';
import {Prompt} from '../common/question/Prompt';
import {RoundButton} from '../common/RoundButton';
import {StepWords} from '../common/StepWords';
import {shapes} from '../common/surfaces';
import {Text} from '../common/Text';
import {Well} from '../common/Well';
import {Header} from '../layout/Header';
import {Screen} from '../layout/Screen';

/** Room for most steps, so that the cards around this one keep still. */
const STEP_HEIGHT = 150;

interface WalkthroughProps {
  question: Question;
  /** What Next turns into after the last step. */
  onward: {label: string; onPress(): void};
  onFinish?(): void;
  above?: ReactNode;
  below?: ReactNode;
}

/** Steps through one question's working, on the board and in words. */
export function Walkthrough({
  question,
  onward,
  onFinish,
  above,
  below,
}: WalkthroughProps) {
  const {t} = useTranslation();
  const {gap, height, isShort, isWide, isCramped, readerScale, zoom} =
    useLook();
  const [place, setPlace] = useState({question, shown: 0});
  const shown = place.question === question ? place.shown : 0;
  const step = question.steps[shown - 1];
  const total = question.steps.length;
  const isFinished = shown === total;

  function show(count: number) {
    setPlace({question, shown: count});
    if (count === total) {
      onFinish?.();
    }
  }

  // Where the board and its words do not fit under the introduction, they come first.
  const scroll = useRef<ScrollView>(null);
  const boardTop = useRef(0);
  const isTight = isShort || readerScale > 1;
  useEffect(() => {
    const y = isTight && shown > 0 ? boardTop.current : 0;
    scroll.current?.scrollTo({y, animated: false});
  }, [question, shown, isTight]);

  const counter = step
    ? t('learn.step', {n: shown, total})
    : t('learn.example');
  useAnnouncement(
    step !== undefined &&
      spoken(t, `${counter}. ${toldStep(t, question, shown)}`),
  );

  const back = {
    label: t('learn.back'),
    disabled: shown === 0,
    onPress: () => show(shown - 1),
  };

  return (
    <Screen
      header={<Header title={t(`techniques.${question.techniqueId}.name`)} />}
      scrollRef={scroll}
      second={
        below && (
          <>
            {isWide && above}
            {below}
          </>
        )
      }
      footer={
        <View style={[shapes.row, {gap}]}>
          {isCramped ? (
            <RoundButton icon="chevron-left" {...back} />
          ) : (
            <Button style={shapes.fill} {...back} />
          )}
          <RoundButton
            icon="replay"
            label={t('learn.replay')}
            onPress={() => show(0)}
          />
          <Button
            kind="main"
            label={t('learn.next')}
            onPress={() => show(shown + 1)}
            style={shapes.fill}
            {...(isFinished && onward)}
          />
        </View>
      }>
      {!isWide && above}
      <Card
        style={(isWide || !below) && shapes.tall}
        onLayout={event => (boardTop.current = event.nativeEvent.layout.y)}>
        <Prompt
          question={question}
          highlight={step?.highlight}
          largest={(isShort ? 24 : 30) * zoom}
        />
        <BoardView
          question={question}
          shown={shown}
          maxHeight={height * (isWide ? 0.36 : 0.28)}
        />
      </Card>
      <Card testID="step" style={!isShort && {minHeight: STEP_HEIGHT * zoom}}>
        <Text size="small" tone="inkSoft">
          {counter}
        </Text>
        {step ? <StepWords step={step} /> : <Text>{t('learn.begin')}</Text>}
        {isFinished && !step?.calculation && (
          <Well>
            <Maths size="lead" centred>
              {solvedSpans(t, question)}
            </Maths>
          </Well>
        )}
      </Card>
    </Screen>
  );
}
