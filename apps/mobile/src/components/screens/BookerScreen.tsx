import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { LineField } from '@/components/shows/LineField';
import { MissingPage, RecordPage } from '@/components/shows/RecordPage';
import { TiesGroup } from '@/components/shows/TiesGroup';
import { useSaveFields } from '@/hooks/useSaveFields';
import { tieBooker } from '@/services/shows/venues';
import { useBookersQuery, useVenuesQuery } from '@/stores/showsApi';
import type { ScreenProps } from '@/utils/routeParams';

export function BookerScreen({ route }: ScreenProps<'Booker'>) {
  const { bookerId } = route.params;
  const { t } = useTranslation('shows');
  const navigation = useNavigation();
  const change = useSaveFields('booker', bookerId);
  const { data: bookers, isFetching, error, refetch } = useBookersQuery();
  const { data: venues = [] } = useVenuesQuery();
  const booker = bookers?.find(({ id }) => id === bookerId);
  if (!booker)
    return <MissingPage kind="booker" loading={isFetching} error={error} onRetry={refetch} />;

  return (
    <RecordPage key={bookerId} kind="booker" id={bookerId} name={booker.name}>
      <LineField
        required
        label={t('name')}
        value={booker.name}
        testID="booker-name"
        onCommit={(name) => change({ name })}
      />
      <LineField
        label={t('booker.contact')}
        placeholder={t('booker.contactPlaceholder')}
        value={booker.contact}
        autoCapitalize="none"
        autoCorrect={false}
        testID="booker-contact"
        onCommit={(contact) => change({ contact })}
      />
      <TiesGroup
        kind="venue"
        options={venues.map(({ id, name, city }) => ({
          id,
          name,
          detail: city,
          chosen: booker.venueIds.includes(id),
        }))}
        tie={(tx, venueId, tied) => tieBooker(tx, bookerId, venueId, tied)}
        onOpen={(venueId) => navigation.navigate('Venue', { venueId })}
      />
    </RecordPage>
  );
}
