import {useTranslation} from 'react-i18next';
import {times} from '../../utils/lists';
import type {Turn} from '../../utils/turn';
import {Card} from '../common/Card';
import {Text} from '../common/Text';
import {HintStep} from './HintStep';

interface HintListProps {
  turn: Turn;
}

export function HintList({turn: {question, shown}}: HintListProps) {
  const {t} = useTranslation();
  return (
    shown > 0 && (
      <Card>
        <Text size="small" tone="inkSoft">
          {t('practise.hintCount', {n: shown, total: question.steps.length})}
        </Text>
        {times(shown, index => (
          <HintStep
            key={index}
            question={question}
            index={index}
            isLatest={index === shown - 1}
          />
        ))}
      </Card>
    )
  );
}
