/** Named as their files are. Setting a weight would lose them on Android. */
export const FONTS = {
  regular: 'Fredoka-Regular',
  medium: 'Fredoka-Medium',
  bold: 'Fredoka-SemiBold',
};

export const TEXT_SIZES = {small: 14, body: 17, lead: 21, title: 28, hero: 46};
export const SPACE = {xs: 4, s: 8, m: 12, l: 16, xl: 24};
export const RADIUS = {well: 14, button: 20, card: 24, round: 999};

export const BORDER = 2;
/** The thicker bottom border that marks something as pressable. */
export const LIP = 5;
/** The least size of anything pressable. */
export const TARGET = 48;
