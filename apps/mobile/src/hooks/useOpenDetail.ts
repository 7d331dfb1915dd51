import { useNavigationState } from '@react-navigation/native';

/** The id open beside a list when wide, to mark its row: `useOpenDetail('bitId')`. */
export function useOpenDetail(param: string): string | undefined {
  return useNavigationState(
    (state) => (state.routes[1]?.params as Record<string, string> | undefined)?.[param],
  );
}
