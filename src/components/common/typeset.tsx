import type {TFunction} from 'i18next';
import type {ReactNode} from 'react';
import {Platform, StyleSheet, Text} from 'react-native';

/** Maths as it is shown: with the language's remainder mark, and x set apart. */
export function typeset(t: TFunction, maths: string): ReactNode {
  const local = maths.replace(/\br\b/, () => t('maths.remainderMark'));
  if (!local.includes('x')) {
    return local;
  }
  return local.split(/(x)/).map((part, i) =>
    part === 'x' ? (
      <Text key={i} style={styles.unknown}>
        x
      </Text>
    ) : (
      part
    ),
  );
}

const styles = StyleSheet.create({
  // Fredoka's x is almost the same shape as its ×.
  unknown: {
    fontFamily: Platform.select({ios: 'Times New Roman', default: 'serif'}),
    fontStyle: 'italic',
    fontWeight: 'bold',
  },
});
