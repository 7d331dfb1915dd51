import { recordingFigures, recordingName } from '@/components/recordings/recordingText';
import { useRecordingQuery, useRecordingRowsQuery } from '@/stores/recordingsApi';
import { QueryError } from '@/components/common/QueryError';
import { pageOf, TvList, type TvTabProps } from './TvList';
import { TvPlayer } from './TvPlayer';

function OpenRecording({ id }: { id: string }) {
  const { currentData: recording, error, refetch } = useRecordingQuery(id);
  if (error) return <QueryError error={error} onRetry={refetch} />;
  return recording ? <TvPlayer recording={recording} /> : null;
}

export function TvRecordings(props: TvTabProps) {
  const { place } = props;
  const query = useRecordingRowsQuery(undefined);
  const open = place.isOpen && query.data?.find(({ id }) => id === place.rowId);
  if (open) return <OpenRecording id={open.id} />;
  const rows = pageOf(query.data, place)?.map((row) => ({
    id: row.id,
    title: recordingName(row),
    figures: recordingFigures(row),
  }));
  return <TvList {...props} query={query} count={query.data?.length} rows={rows} />;
}
