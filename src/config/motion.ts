export const DURATIONS = {
  keyLinger: 60,
  press: 90,
  release: 260,
  shake: 360,
  pop: 420,
  step: 950,
  confetti: 1900,
};

export const STAR_GAP_MS = 320;

/** Long enough for the second half of a double tap to fall on nothing. */
export const TAP_GUARD_MS = 500;
