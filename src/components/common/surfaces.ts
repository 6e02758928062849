import {StyleSheet} from 'react-native';
import type {Palette} from '../../config/palettes';
import {BORDER, LIP, RADIUS, SPACE} from '../../config/scales';

/** The colours of a card, or of a screen's main action. */
export function surface(palette: Palette, isMain = false) {
  return isMain
    ? {backgroundColor: palette.action, borderColor: palette.actionEdge}
    : {backgroundColor: palette.card, borderColor: palette.edge};
}

export const shapes = StyleSheet.create({
  raised: {
    borderWidth: BORDER,
    borderBottomWidth: LIP,
    borderRadius: RADIUS.button,
  },
  round: {borderWidth: BORDER, borderRadius: RADIUS.round},
  centred: {alignItems: 'center', justifyContent: 'center'},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACE.s},
  fill: {flex: 1},
  shrink: {flexShrink: 1},
  /** Takes up a pane's spare height, with its content in the middle. */
  tall: {flexGrow: 1, justifyContent: 'center'},
});
