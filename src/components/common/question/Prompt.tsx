import {useTranslation} from 'react-i18next';
import {useLook} from '../../../hooks/useLook';
import {promptText} from '../../../i18n/questionText';
import type {Question} from '../../../types/questions';
import type {Span} from '../../../types/text';
import {fontToFit} from '../../../utils/sizes';
import {CARD_INSET} from '../Card';
import {Maths} from '../Maths';

interface PromptProps {
  question: Question;
  /** The digits to colour. */
  highlight?: number[];
  largest: number;
}

export function Prompt({question, highlight = [], largest}: PromptProps) {
  const {t} = useTranslation();
  const {paneWidth} = useLook();
  const written = promptText(t, question);

  // Splitting at each digit leaves the digits at the odd places.
  const inked = () =>
    written.split(/(\d)/).map((text, i): Span => {
      const digit = (i - 1) / 2;
      return highlight.includes(digit)
        ? {text, ink: question.digitInks[digit]}
        : {text};
    });
  return (
    <Maths
      testID="prompt"
      centred
      size={fontToFit(written, paneWidth - CARD_INSET, largest)}
      style={{lineHeight: largest * 1.25}}>
      {highlight.length > 0 ? inked() : written}
    </Maths>
  );
}
