import { useNavigationState } from '@react-navigation/native';
import { useDeferredValue } from 'react';

/** The id open beside a list when wide, to mark its row: `useOpenDetail('bitId')`. */
export function useOpenDetail(param: string): string | undefined {
  const id = useNavigationState(
    (state) => (state.routes[1]?.params as Record<string, string> | undefined)?.[param],
  );
  // What was opened is drawn before the list's rows are.
  return useDeferredValue(id);
}
