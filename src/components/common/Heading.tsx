import {Text, type TextProps} from './Text';

/** The name of a part of a screen. */
export function Heading(props: TextProps) {
  return (
    <Text role="heading" aria-level={2} size="lead" weight="bold" {...props} />
  );
}
