import {useTranslation} from 'react-i18next';
import {calculationSpans, sentences} from '../../i18n/questionText';
import type {Step} from '../../types/questions';
import {Maths} from './Maths';
import {Prose} from './Prose';
import {Well} from './Well';

interface StepWordsProps {
  step: Step;
}

/** What a step says, with its small sum beneath. */
export function StepWords({step: {text, calculation}}: StepWordsProps) {
  const {t} = useTranslation();
  return (
    <>
      <Prose>{sentences(t, text)}</Prose>
      {calculation && (
        <Well>
          <Maths size="lead" centred>
            {calculationSpans(calculation)}
          </Maths>
        </Well>
      )}
    </>
  );
}
