import { clockText } from '@notebook/domain/time/clockText';
import { bitName } from '@/components/sets/setText';
import { ALL_BITS } from '@/services/db/bitList';
import { useBitPageQuery } from '@/stores/libraryApi';
import { ROWS_PER_PAGE, TvList, type TvTabProps } from './TvList';
import { TvReader } from './TvReader';

export function TvLibrary(props: TvTabProps) {
  const { page, rowId, isOpen } = props.place;
  const query = useBitPageQuery({
    filter: ALL_BITS,
    offset: page * ROWS_PER_PAGE,
    limit: ROWS_PER_PAGE,
  });
  const rows = query.data?.rows.map(({ id, versionId, title, seconds }) => ({
    id,
    versionId,
    title: bitName(title),
    figures: clockText(seconds),
  }));
  const open = isOpen && rows?.find(({ id }) => id === rowId);
  if (open) return <TvReader title={open.title} versionId={open.versionId} />;
  return <TvList {...props} query={query} count={query.data?.count} rows={rows} />;
}
