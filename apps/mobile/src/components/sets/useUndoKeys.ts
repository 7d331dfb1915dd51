/** Control-Z and Control-Shift-Z while the screen is in front. Phones have the buttons alone. */
export const useUndoKeys: (retrace: (way: 'undo' | 'redo') => void) => void = () => {};
