import {useTranslation} from 'react-i18next';
import {Text as Run} from 'react-native';
import {useLook} from '../../hooks/useLook';
import {plainText, spoken} from '../../i18n/questionText';
import type {Span} from '../../types/text';
import {Text, type TextProps} from './Text';
import {typeset} from './typeset';

interface MathsProps extends Omit<TextProps, 'children'> {
  children: string | Span[];
}

/** Maths in its colours, which a screen reader is given in words. */
export function Maths({children, ...rest}: MathsProps) {
  const {t} = useTranslation();
  const {palette} = useLook();
  const spans = typeof children === 'string' ? [{text: children}] : children;
  return (
    <Text
      role="math"
      aria-label={spoken(t, plainText(spans))}
      weight="bold"
      {...rest}>
      {spans.map(({text, ink}: Span, i) =>
        ink ? (
          <Run key={i} style={{color: palette[ink]}}>
            {typeset(t, text)}
          </Run>
        ) : (
          typeset(t, text)
        ),
      )}
    </Text>
  );
}
