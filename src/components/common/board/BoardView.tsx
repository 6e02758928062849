import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {DURATIONS} from '../../../config/motion';
import {useLook} from '../../../hooks/useLook';
import {useTimeline} from '../../../hooks/useTimeline';
import {partialText, spoken} from '../../../i18n/questionText';
import type {Question} from '../../../types/questions';
import {CARD_INSET} from '../Card';
import {BoardLinks} from './BoardLinks';
import {BoardTile} from './BoardTile';
import {castOf, isActing} from './choreography';
import {layOut} from './geometry';

interface BoardViewProps {
  question: Question;
  /** How many steps have been taken. The latest is played whenever this changes. */
  shown: number;
  maxHeight: number;
  /** Lights the numbers of the step to come, in place of the latest one's. */
  looksAhead?: boolean;
}

export function BoardView({
  question,
  shown,
  maxHeight,
  looksAhead,
}: BoardViewProps) {
  const {t} = useTranslation();
  const {paneWidth, zoom} = useLook();
  const boards = useMemo(
    () => [question.opening, ...question.steps.map(step => step.board)],
    [question],
  );
  const geometry = useMemo(
    () =>
      layOut(boards, {
        width: paneWidth - CARD_INSET,
        height: maxHeight,
        tile: 56 * zoom ** 2,
      }),
    [boards, paneWidth, maxHeight, zoom],
  );
  const timeline = useTimeline(DURATIONS.step, shown > 0 && boards[shown]);
  const {lit, links} = boards[looksAhead ? shown + 1 : shown]!;
  const board = {...boards[shown]!, lit, links};
  const {width, height} = geometry;

  return (
    <View
      accessible
      role="img"
      aria-label={t('learn.board', {
        sofar: spoken(t, partialText(question, shown)),
      })}
      testID="board"
      style={[styles.board, {width, height}]}>
      {board.links.length > 0 && (
        <BoardLinks board={board} geometry={geometry} />
      )}
      {castOf(boards[shown - 1] ?? board, board).map(actor => (
        <BoardTile
          // A view keeps the pose that the native driver gave it, so it acts once.
          key={isActing(actor) ? `${shown} ${actor.key}` : actor.key}
          actor={actor}
          geometry={geometry}
          timeline={timeline}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({board: {alignSelf: 'center'}});
