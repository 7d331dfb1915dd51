import { createVenue } from '@/services/shows/venues';
import { useVenuesQuery } from '@/stores/showsApi';
import { NamePicker } from './NamePicker';
import { useWrite } from './useWrite';

interface VenuePickerProps {
  venueId: string | null;
  onChange: (venueId: string | null) => void;
  onClose: () => void;
}

export function VenuePicker({ venueId, onChange, onClose }: VenuePickerProps) {
  const write = useWrite();
  const { data: venues = [], isLoading } = useVenuesQuery();
  if (isLoading) return null;
  return (
    <NamePicker
      kind="venue"
      options={venues.map(({ id, name, city }) => ({
        id,
        name,
        detail: city,
        chosen: id === venueId,
      }))}
      onPick={({ id }) => onChange(id)}
      onAdd={async (name) => {
        const made = await write((tx) => createVenue(tx, name));
        if (made.ok) onChange(made.value);
        return made;
      }}
      onClear={venueId === null ? undefined : () => onChange(null)}
      onClose={onClose}
    />
  );
}
