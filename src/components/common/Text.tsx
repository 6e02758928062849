import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeProps,
} from 'react-native';
import type {Tone} from '../../config/palettes';
import {FONTS, TEXT_SIZES} from '../../config/scales';
import {useLook} from '../../hooks/useLook';

type NamedSize = keyof typeof TEXT_SIZES;

/** Headings step down where a long word would otherwise break in two. */
const CRAMPED_SIZES: Record<string, NamedSize> = {title: 'lead', lead: 'body'};

export interface TextProps extends NativeProps {
  /** A number is an exact size, for digits that have been fitted to a space. */
  size?: NamedSize | number;
  weight?: keyof typeof FONTS;
  tone?: Tone;
  centred?: boolean;
  /** For keys and counters. Prose always follows the reader's text size. */
  fixed?: boolean;
}

export function Text({
  size = 'body',
  weight = 'regular',
  tone = 'ink',
  centred,
  fixed = typeof size === 'number',
  style,
  ...rest
}: TextProps) {
  const {palette, zoom, textScale, isCramped} = useLook();
  const fitting = (isCramped && !fixed && CRAMPED_SIZES[size]) || size;
  const base =
    typeof fitting === 'number' ? fitting : TEXT_SIZES[fitting] * zoom;
  const font = {
    fontFamily: FONTS[weight],
    fontSize: fixed ? base : base * textScale,
    color: palette[tone],
  };
  return (
    <NativeText
      allowFontScaling={!fixed}
      style={[font, centred && styles.centred, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  centred: {textAlign: 'center', maxWidth: '100%'},
});
