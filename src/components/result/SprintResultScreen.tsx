import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../types/routes';
import {Icon} from '../common/Icon';
import {Text} from '../common/Text';
import {Highlight} from './Highlight';
import {Summary} from './Summary';

export function SprintResultScreen({
  navigation,
  route,
}: ScreenProps<'SprintResult'>) {
  const {t} = useTranslation();
  const {topic, bestBefore, answers} = route.params;
  const n = answers.filter(answer => answer.isRight).length;
  const headline = t(n > bestBefore ? 'result.newBest' : 'sprint.timeUp');

  return (
    <Summary
      subject={t(topic === 'mix' ? 'sprint.title' : `techniques.${topic}.name`)}
      emblem={<Icon name="lightning-bolt" tone="star" size={56} />}
      headline={headline}
      score={`${n}`}
      spoken={`${headline}. ${t('sprint.right', {n})}.`}
      isTriumph={n > bestBefore}
      answers={answers}
      actions={[
        {
          label: t('result.retry'),
          onPress: () => navigation.replace('Sprint', {topic}),
        },
        {label: t('sprint.others'), onPress: () => navigation.popTo('Sprints')},
        {label: t('common.home'), onPress: () => navigation.popTo('Home')},
      ]}>
      <Text tone="inkSoft" centred>
        {t('sprint.inAMinute')}
      </Text>
      <Highlight
        icon="trophy"
        tone="star"
        text={t('sprint.best', {n: Math.max(n, bestBefore)})}
      />
    </Summary>
  );
}
