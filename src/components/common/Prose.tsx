import {Text, type TextProps} from './Text';

interface ProseProps extends TextProps {
  children: string;
}

/** Sentences in which no sum is broken across two lines. */
export function Prose({children, ...rest}: ProseProps) {
  return (
    <Text {...rest}>{children.replace(/ ([+−×÷=]) /g, '\u00a0$1\u00a0')}</Text>
  );
}
