import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usePractice, type Round} from '../../hooks/usePractice';
import type {ReviewItem} from '../../techniques/reviewQuestions';
import type {Question} from '../../types/questions';
import type {GivenAnswer} from '../../types/routes';
import {givenAnswer} from '../../utils/givenAnswer';
import {startTurn} from '../../utils/turn';
import {Newest} from '../common/question/Notes';
import {QuestionProgress} from '../common/question/QuestionProgress';
import {Frame} from '../layout/Frame';
import {Header} from '../layout/Header';
import {PracticeBody} from './PracticeBody';
import {TrickChoice} from './TrickChoice';

interface ReviewRunProps {
  items: (() => ReviewItem)[];
  /** Is given each question's first answer. */
  onFinish(answers: GivenAnswer[]): void;
}

const roundOf = ({question, level}: ReviewItem): Round => ({
  level,
  turn: startTurn(question, null),
});

export function ReviewRun({items, onFinish}: ReviewRunProps) {
  const {t} = useTranslation();
  const [answers, setAnswers] = useState<GivenAnswer[]>([]);
  const [trick, setTrick] = useState<Question | null>(null);
  const [item, setItem] = useState(items[0]!);

  const {round, setRound, entry, on} = usePractice(
    () => roundOf(item),
    ({attempts}) => {
      const all = [...answers, givenAnswer(item.question, attempts?.[0])];
      const next = items[all.length]?.();
      if (!next) {
        onFinish(all);
        return undefined;
      }
      setAnswers(all);
      setItem(next);
      setTrick(null);
      return roundOf(next);
    },
  );

  function hint() {
    if (round.extraHints) {
      setTrick(trick ?? item.question);
      on.hint();
    } else {
      setRound({...round, extraHints: 1, verdict: undefined});
    }
  }

  // The hints follow the learner's trick; the attempt counts for the one under review.
  function follow(chosen: Question) {
    const question = {...chosen, techniqueId: item.question.techniqueId};
    setTrick(chosen);
    setRound({...round, turn: startTurn(question, null)});
  }

  const isChoosing = round.extraHints !== undefined && round.turn.shown === 0;
  return (
    <Frame>
      <Header title={t('review.title')} />
      <QuestionProgress n={answers.length + 1} />
      <PracticeBody
        round={round}
        entry={entry}
        on={{...on, hint}}
        isHushed={isChoosing && !round.verdict}>
        {round.extraHints !== undefined && (
          <Newest>
            <TrickChoice
              question={item.question}
              chosen={trick?.techniqueId}
              onChoose={follow}
            />
          </Newest>
        )}
      </PracticeBody>
    </Frame>
  );
}
