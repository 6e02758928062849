import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {times} from '../../utils/lists';
import type {Turn} from '../../utils/turn';
import {Card} from '../common/Card';
import {Newest} from '../common/question/Notes';
import {Text} from '../common/Text';
import {HintStep} from './HintStep';

interface HintListProps {
  turn: Turn;
}

export function HintList({turn: {question, shown}}: HintListProps) {
  const {t} = useTranslation();
  return (
    shown > 0 && (
      <Card style={styles.list}>
        <Text size="small" tone="inkSoft">
          {t('practise.hintCount', {n: shown, total: question.steps.length})}
        </Text>
        {times(shown, index => (
          <Newest key={index}>
            <HintStep
              question={question}
              index={index}
              isLatest={index === shown - 1}
            />
          </Newest>
        ))}
      </Card>
    )
  );
}

const styles = StyleSheet.create({list: {gap: 0}});
