import {useTranslation} from 'react-i18next';
import {useLook} from '../../hooks/useLook';
import {sentences, stepText} from '../../i18n/questionText';
import {guidedStep, type Turn} from '../../utils/turn';
import {BoardView} from '../common/board/BoardView';
import {Card} from '../common/Card';
import {Prose} from '../common/Prose';
import {Newest} from '../common/question/Notes';

interface GuideCardProps {
  turn: Turn;
}

/** The board as it fills in, the steps just taken, and what to type next. */
export function GuideCard({turn}: GuideCardProps) {
  const {t} = useTranslation();
  const {height, isWide} = useLook();
  const {question, shown, freshFrom, guideUntil} = turn;
  const step = guidedStep(turn);
  return (
    <Card testID="guide">
      {(guideUntil !== 0 || shown > 0) && (
        <BoardView
          question={question}
          shown={shown}
          looksAhead={step !== undefined}
          maxHeight={height * (isWide ? 0.26 : 0.16)}
        />
      )}
      {question.steps.slice(freshFrom ?? 0, shown).map((done, i) => (
        <Prose key={i} testID="hint-step" size="small" tone="inkSoft" centred>
          {stepText(t, done)}
        </Prose>
      ))}
      <Newest key={shown}>
        <Prose weight="medium" centred>
          {step ? sentences(t, step.text) : t('practise.finishAlone')}
        </Prose>
      </Newest>
    </Card>
  );
}
