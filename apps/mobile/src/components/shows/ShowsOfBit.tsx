import { useTranslation } from 'react-i18next';
import { Tag } from '@/components/ui/Tag';
import { useShowsOfBitQuery } from '@/stores/showsApi';
import { ShowsGroup } from './ShowsGroup';
import { ShowStars } from './ShowStars';
import { dayText, joined, showName } from './showText';

interface ShowsOfBitProps {
  bitId: string;
  onLeave?: () => void;
}

/** The shows behind a bit's track record. */
export function ShowsOfBit({ bitId, onLeave }: ShowsOfBitProps) {
  const { t } = useTranslation('shows');
  const { currentData: shows = [] } = useShowsOfBitQuery(bitId);
  return (
    <ShowsGroup
      title={t('show.plural')}
      testID="record-show"
      onLeave={onLeave}
      shows={shows.map(({ id, date, versionNames, stars, ...names }) => ({
        id,
        label: showName(names),
        detail: joined(
          dayText(date),
          ...versionNames.map((name) => name && t('bits.version', { name })),
        ),
        trailing:
          versionNames.length > 0 ? (
            <ShowStars stars={stars} />
          ) : (
            <Tag tone="neutral" label={t('bits.skipped')} />
          ),
      }))}
    />
  );
}
