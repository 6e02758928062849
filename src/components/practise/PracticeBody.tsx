import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import type {Practice} from '../../hooks/usePractice';
import {guidedStep} from '../../utils/turn';
import {Newest} from '../common/question/Notes';
import {QuestionBody} from '../common/question/QuestionBody';
import {GuideCard} from './GuideCard';
import {HintList} from './HintList';
import {latestNews} from './latestNews';
import {VerdictNote} from './VerdictNote';

interface PracticeBodyProps extends Pick<Practice, 'round' | 'entry' | 'on'> {
  /** What the mode itself has to say, above the hints. */
  children: ReactNode;
  /** Set while the children are speaking to a screen reader. */
  isHushed?: boolean;
}

export function PracticeBody({
  round,
  entry,
  on,
  children,
  isHushed,
}: PracticeBodyProps) {
  const {t} = useTranslation();
  const {turn, verdict} = round;
  const {question, shown} = turn;
  const guided = guidedStep(turn);
  const isOutOfHints = shown === question.steps.length;
  useAnnouncement(
    !isHushed && latestNews(t, round),
    verdict?.kind === 'wrong' && verdict,
  );

  const note = verdict && (
    <VerdictNote verdict={verdict} canHint={!isOutOfHints} />
  );
  return (
    <QuestionBody
      mode="practice"
      question={question}
      entry={entry}
      highlight={(guided ?? question.steps[shown - 1])?.highlight}
      ask={guided?.calculation?.left}
      isOutOfHints={isOutOfHints}
      on={on}
      notes={
        <>
          {children}
          {verdict?.kind === 'right' && note}
          {turn.guideUntil === null ? (
            <HintList turn={turn} />
          ) : (
            <GuideCard turn={turn} />
          )}
          {verdict?.kind === 'wrong' && <Newest>{note}</Newest>}
        </>
      }
    />
  );
}
