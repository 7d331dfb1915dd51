import { MissingPage } from '@/components/shows/RecordPage';
import { ShowForm } from '@/components/shows/ShowForm';
import { useShowQuery } from '@/stores/showsApi';
import type { ScreenProps } from '@/utils/routeParams';

export function ShowScreen({ route }: ScreenProps<'Show'>) {
  const { showId, isNew = false } = route.params;
  const { currentData: open, error, refetch } = useShowQuery(showId);
  if (open) return <ShowForm key={showId} {...open} isNew={isNew} />;
  return <MissingPage kind="show" loading={open === undefined} error={error} onRetry={refetch} />;
}
