import { PushedHeader } from '@/components/common/PushedHeader';
import { Screen } from '@/components/common/Screen';
import { ShowSetup } from '@/components/stage/ShowSetup';
import { Skeleton } from '@/components/ui/Skeleton';
import { useRunningKind } from '@/hooks/useStage';
import { useSetSourceQuery } from '@/stores/setsApi';
import { ThemeProvider } from '@/theme';
import type { ScreenProps } from '@/utils/routeParams';

/** Live Show before Start. The running show covers the whole app: see `StageCover`. */
export function LiveScreen({ route }: ScreenProps<'Live'>) {
  const setId = route.params?.setId;
  const running = useRunningKind() !== null;
  const { data, error } = useSetSourceQuery(setId ?? '', { skip: !setId });
  const loading = !!setId && data === undefined && !error;
  const set = setId ? data?.set : undefined;
  return (
    <ThemeProvider scheme="dark">
      {running || loading ? (
        <Screen header={<PushedHeader />}>{loading && <Skeleton />}</Screen>
      ) : (
        // A set that cannot be read must not keep anyone from the timer.
        <ShowSetup set={set} setMissing={!!setId && !set} />
      )}
    </ThemeProvider>
  );
}
