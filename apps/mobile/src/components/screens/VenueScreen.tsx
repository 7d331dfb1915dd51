import { meanOfGiven } from '@notebook/domain/ratings/trackRecord';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { LineField } from '@/components/shows/LineField';
import { NotesField } from '@/components/shows/NotesField';
import { MissingPage, RecordPage } from '@/components/shows/RecordPage';
import { ShowsGroup } from '@/components/shows/ShowsGroup';
import { ShowStars } from '@/components/shows/ShowStars';
import { showFigures } from '@/components/shows/showText';
import { TiesGroup } from '@/components/shows/TiesGroup';
import { useSaveFields } from '@/hooks/useSaveFields';
import { tieBooker } from '@/services/shows/venues';
import { useBookersQuery, useShowRowsQuery, useVenuesQuery } from '@/stores/showsApi';
import type { ScreenProps } from '@/utils/routeParams';

export function VenueScreen({ route }: ScreenProps<'Venue'>) {
  const { venueId } = route.params;
  const { t } = useTranslation('shows');
  const navigation = useNavigation();
  const change = useSaveFields('venue', venueId);
  const { data: venues, isFetching, error, refetch } = useVenuesQuery();
  const { data: bookers = [] } = useBookersQuery();
  const { currentData: shows = [] } = useShowRowsQuery(venueId);
  const venue = venues?.find(({ id }) => id === venueId);
  if (!venue)
    return <MissingPage kind="venue" loading={isFetching} error={error} onRetry={refetch} />;

  return (
    <RecordPage key={venueId} kind="venue" id={venueId} name={venue.name}>
      <LineField
        required
        label={t('name')}
        value={venue.name}
        testID="venue-name"
        onCommit={(name) => change({ name })}
      />
      <LineField
        label={t('venue.city')}
        value={venue.city}
        testID="venue-city"
        onCommit={(city) => change({ city })}
      />
      <NotesField
        owner={{ kind: 'venue', id: venueId }}
        stored={venue.notes}
        placeholder={t('venue.notesPlaceholder')}
      />
      <TiesGroup
        kind="booker"
        options={bookers.map(({ id, name, contact, venueIds }) => ({
          id,
          name,
          detail: contact,
          chosen: venueIds.includes(venueId),
        }))}
        tie={(tx, bookerId, tied) => tieBooker(tx, bookerId, venueId, tied)}
        onOpen={(bookerId) => navigation.navigate('Booker', { bookerId })}
      />
      <ShowsGroup
        title={t('venue.pastShows')}
        testID="venue-show"
        shows={shows.map((show) => ({
          id: show.id,
          label: show.setName || t('show.noSet'),
          detail: showFigures(show),
          trailing: <ShowStars stars={meanOfGiven(show.stars)} />,
        }))}
      />
    </RecordPage>
  );
}
