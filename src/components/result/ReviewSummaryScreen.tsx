import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../types/routes';
import {Icon} from '../common/Icon';
import {Text} from '../common/Text';
import {Highlight} from './Highlight';
import {Summary} from './Summary';

export function ReviewSummaryScreen({
  navigation,
  route,
}: ScreenProps<'ReviewSummary'>) {
  const {t} = useTranslation();
  const {answers} = route.params;
  const missed = answers.filter(answer => !answer.isRight);
  const score = {n: answers.length - missed.length, total: answers.length};
  const names = new Set(
    missed.map(({techniqueId}) => t(`techniques.${techniqueId}.name`)),
  );

  return (
    <Summary
      subject={t('review.title')}
      emblem={<Icon name="check-circle" tone="good" size={56} />}
      headline={t('review.done')}
      score={`${score.n}/${score.total}`}
      spoken={`${t('review.done')}. ${t('common.outOf', score)} ${t('review.firstTime')}.`}
      isTriumph={missed.length === 0}
      answers={answers}
      actions={[
        {label: t('common.home'), onPress: () => navigation.popTo('Home')},
        {label: t('review.more'), onPress: () => navigation.replace('Review')},
      ]}>
      <Text tone="inkSoft" centred>
        {t('review.firstTime')}
      </Text>
      <Highlight
        icon="refresh"
        text={
          names.size > 0
            ? t('review.backSoon', {names: [...names].join(' · ')})
            : t('review.backLater')
        }
      />
    </Summary>
  );
}
