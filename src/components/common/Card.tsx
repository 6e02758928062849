import {StyleSheet, View, type ViewProps} from 'react-native';
import type {Tone} from '../../config/palettes';
import {BORDER, RADIUS, SPACE} from '../../config/scales';
import {useLook} from '../../hooks/useLook';
import {Text} from './Text';

/** What a card's border and padding take from its width. */
export const CARD_INSET = 2 * (BORDER + SPACE.m);

interface CardProps extends ViewProps {
  title?: string;
  edge?: Tone;
}

export function Card({
  title,
  edge = 'edge',
  style,
  children,
  ...rest
}: CardProps) {
  const {palette} = useLook();
  const colours = {backgroundColor: palette.card, borderColor: palette[edge]};
  return (
    <View style={[styles.card, colours, style]} {...rest}>
      {title !== undefined && (
        <Text role="heading" aria-level={2} weight="bold">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderWidth: BORDER,
    borderRadius: RADIUS.card,
    padding: SPACE.m,
    gap: SPACE.s,
  },
});
