import type {Digit, PadKey} from '../src/types/keys';

const NAMED_KEYS: Record<string, PadKey> = {
  '-': 'minus',
  ' ': 'remainder',
  r: 'remainder',
  backspace: 'delete',
  delete: 'delete',
  enter: 'enter',
  h: 'hint',
  s: 'skip',
};

// Enter and Space press a button that was reached with Tab, but not one that
// merely kept the focus after a click.
let isPointerDown = false;
let tabbedTo: EventTarget | null = null;
addEventListener('mousedown', () => (isPointerDown = true), true);
addEventListener('mouseup', () => (isPointerDown = false), true);
addEventListener(
  'focusin',
  ({target}) => (tabbedTo = isPointerDown ? null : target),
);

export function onHardwareKey(listener: (key: PadKey) => void) {
  function onKeyDown(event: KeyboardEvent) {
    const {key: typed, ctrlKey, metaKey, altKey, target} = event;
    const key = /^\d$/.test(typed)
      ? (typed as Digit)
      : NAMED_KEYS[typed.toLowerCase()];
    const isForButton =
      target === tabbedTo && (typed === 'Enter' || typed === ' ');
    const isShortcut = ctrlKey || metaKey || altKey;
    if (
      key &&
      !isForButton &&
      !isShortcut &&
      !document.querySelector('[aria-modal]')
    ) {
      event.preventDefault();
      event.stopPropagation();
      tabbedTo = null;
      listener(key);
    }
  }
  addEventListener('keydown', onKeyDown, true);
  return () => removeEventListener('keydown', onKeyDown, true);
}
