import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {questionOf} from '../../techniques/questions';
import type {ScreenProps} from '../../types/routes';
import {Walkthrough} from './Walkthrough';

/** The working of one sum: the learner's own, or a question from a result. */
export function WorkingScreen({navigation, route}: ScreenProps<'Working'>) {
  const {t} = useTranslation();
  const {techniqueId, sum} = route.params;
  const question = useMemo(
    () => questionOf(techniqueId, sum),
    [techniqueId, sum],
  );
  return (
    <Walkthrough
      question={question}
      onward={{label: t('common.done'), onPress: () => navigation.goBack()}}
    />
  );
}
