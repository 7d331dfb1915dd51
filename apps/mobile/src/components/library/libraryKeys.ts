type KeyAction = 'newBit' | 'capture' | 'search' | 'next' | 'previous' | 'leave' | 'help';

export interface LibraryKeys {
  newBit(): void;
  search(): void;
  help(): void;
  /** Given while bits are being selected. */
  stopSelecting?: () => void;
  /** Moving to a row also opens it, as when a bit is open beside the list. */
  opensRows(): boolean;
}

const PLAIN_KEYS: Record<string, KeyAction> = {
  n: 'newBit',
  c: 'capture',
  '/': 'search',
  '?': 'help',
  j: 'next',
  ArrowDown: 'next',
  k: 'previous',
  ArrowUp: 'previous',
};

type KeyPress = Pick<KeyboardEvent, 'key' | 'ctrlKey' | 'metaKey' | 'altKey' | 'isComposing'>;

/** What a key means where the caret is. No key that types or edits is taken from a field. */
export function actionOf(
  press: KeyPress,
  caret: 'nowhere' | 'search' | 'field',
): KeyAction | undefined {
  if (press.isComposing || press.altKey) return undefined;
  if (press.ctrlKey || press.metaKey) return press.key === 'k' ? 'search' : undefined;
  if (press.key === 'Escape') return 'leave';
  if (caret === 'search' && press.key === 'ArrowDown') return 'next';
  return caret === 'nowhere' ? PLAIN_KEYS[press.key] : undefined;
}
