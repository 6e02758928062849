import {useEffect, type ComponentProps, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useClips} from '../../hooks/useClips';
import {useLook} from '../../hooks/useLook';
import type {GivenAnswer} from '../../types/routes';
import {Button} from '../common/Button';
import {ButtonRow} from '../common/ButtonRow';
import {Card} from '../common/Card';
import {shapes} from '../common/surfaces';
import {Text} from '../common/Text';
import {PaperShower} from '../feedback/PaperShower';
import {SaveWarning} from '../feedback/SaveWarning';
import {Later} from '../layout/Later';
import {Screen} from '../layout/Screen';
import {TapGuard} from '../layout/TapGuard';
import {AnswerList} from './AnswerList';

type Action = ComponentProps<typeof Button>;

interface SummaryProps {
  /** What was played. */
  subject: string;
  emblem: ReactNode;
  headline: string;
  score: string;
  /** What a screen reader is told on arrival. */
  spoken: string;
  isTriumph: boolean;
  answers: GivenAnswer[];
  /** The first is the main one. */
  actions: [Action, ...Action[]];
  children: ReactNode;
}

/** How every mode ends: a score, each answer, and where to go next. */
export function Summary({
  subject,
  emblem,
  headline,
  score,
  spoken,
  isTriumph,
  answers,
  actions: [main, ...others],
  children,
}: SummaryProps) {
  const play = useClips();
  const {isWide, readerScale, height} = useLook();
  useAnnouncement(spoken);
  useEffect(() => {
    if (isTriumph) {
      play('pass');
    }
  }, [isTriumph, play]);

  const buttons = (
    <>
      <Button kind="main" {...main} />
      <ButtonRow buttons={others} />
    </>
  );
  // With large text, pinned buttons would leave no room for anything else.
  const canPin = height / readerScale > 440;
  return (
    <TapGuard>
      <Screen
        header={<SaveWarning />}
        second={
          answers.length > 0 && (
            <Later>
              <AnswerList answers={answers} />
            </Later>
          )
        }
        footer={canPin && buttons}>
        <Card
          edge="action"
          style={[shapes.centred, styles.card, isWide && shapes.tall]}>
          <Text size="small" tone="inkSoft" centred>
            {subject}
          </Text>
          {emblem}
          <Text role="heading" size="title" weight="bold" centred>
            {headline}
          </Text>
          <Text testID="score" size="hero" weight="bold" fixed>
            {score}
          </Text>
          {children}
        </Card>
        {!canPin && buttons}
      </Screen>
      <Later>{isTriumph && <PaperShower />}</Later>
    </TapGuard>
  );
}

const styles = StyleSheet.create({
  card: {gap: 2},
});
