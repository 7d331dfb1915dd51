import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useIsWide } from '@/hooks/useIsWide';
import type { BitSession } from '@/services/editing/bitSession';
import type { RouteParams } from '@/utils/routeParams';

/** Below this window width, text and sheet need the list's room too. */
const LIST_STAYS_FROM_PT = 1_260;

/** Whether the sheet stands beside the text. It does by itself for a version with a drawing. */
export function useDrawingBeside(session: BitSession, versionId: string) {
  const navigation = useNavigation<{ setParams(params: Partial<RouteParams['Bit']>): void }>();
  const { params } = useRoute<RouteProp<RouteParams, 'Bit'>>();
  const wide = useIsWide();
  const hasInk = useSyncExternalStore(
    session.subscribe,
    () => session.strokes(versionId).length > 0,
  );
  const [chosen, choose] = useState<boolean>();
  // Once open it stays, or rubbing out the last stroke would close it under the pen.
  if (chosen === undefined && hasInk) choose(true);
  const isBeside = wide && !!chosen;

  const fullWidth = isBeside ? LIST_STAYS_FROM_PT : undefined;
  useEffect(() => {
    if (params.fullWidth !== fullWidth) navigation.setParams({ fullWidth });
  }, [fullWidth, navigation, params.fullWidth]);

  return { isBeside, hasInk, toggle: () => choose(!isBeside) };
}
