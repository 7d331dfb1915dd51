import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type * as native from './useUndoKeys';

export const useUndoKeys: typeof native.useUndoKeys = (retrace) =>
  useFocusEffect(
    useCallback(() => {
      function onKeyDown(event: KeyboardEvent) {
        const ownsKeys = (event.target as Element).closest('input, textarea, dialog');
        if (ownsKeys || !(event.ctrlKey || event.metaKey) || event.key.toLowerCase() !== 'z')
          return;
        event.preventDefault();
        retrace(event.shiftKey ? 'redo' : 'undo');
      }
      document.addEventListener('keydown', onKeyDown);
      return () => document.removeEventListener('keydown', onKeyDown);
    }, [retrace]),
  );
