import type {TFunction} from 'i18next';
import type {Round} from '../../hooks/usePractice';
import {
  askingText,
  plainText,
  sentences,
  spoken,
  toldStep,
} from '../../i18n/questionText';
import {times} from '../../utils/lists';
import {guidedStep, type Turn} from '../../utils/turn';

function guidance(t: TFunction, turn: Turn): string[] {
  const step = guidedStep(turn);
  if (!step) {
    return turn.guideUntil === null ? [] : [t('practise.finishAlone')];
  }
  const sum = step.calculation
    ? [`${plainText(step.calculation.left)} = ?`]
    : [];
  return [sentences(t, step.text), ...sum];
}

/** What has just changed, as one announcement: a second would cut the first off. */
export function latestNews(t: TFunction, {turn, verdict}: Round): string {
  if (verdict?.kind === 'wrong') {
    const nudge = verdict.slip ? ` ${t(`slips.${verdict.slip}.nudge`)}` : '';
    return spoken(t, `${t('common.tryAgain')}.${nudge}`);
  }
  const {question, shown, freshFrom} = turn;
  const from = freshFrom ?? 0;
  const news = [
    ...(verdict ? [t('practise.right')] : []),
    ...(freshFrom === null ? [askingText(t, question)] : []),
    ...times(shown - from, i => toldStep(t, question, from + i + 1)),
    ...guidance(t, turn),
  ];
  return news.map(part => spoken(t, part)).join(' ');
}
