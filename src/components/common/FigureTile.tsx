import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../config/scales';
import {Card} from './Card';
import {shapes} from './surfaces';
import {Text} from './Text';

/** Three fit across the smallest phone. */
export const FIGURE_WIDTH = 90;

interface FigureTileProps {
  label: string;
  value: string;
  /** Drawn in place of the value, which is then only spoken. */
  children?: ReactNode;
}

export function FigureTile({label, value, children}: FigureTileProps) {
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={styles.tile}>
      <View style={[shapes.centred, styles.value]}>
        {children ?? (
          <Text size="lead" weight="bold">
            {value}
          </Text>
        )}
      </View>
      <Text size="small" tone="inkSoft" centred>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {flexGrow: 1, gap: 0, paddingHorizontal: 2, paddingVertical: SPACE.s},
  value: {flexDirection: 'row', minHeight: 30},
});
