import { useNavigation } from '@react-navigation/native';
import { createShow } from '@/services/shows/createShow';
import { snapshotOfSet } from '@/services/shows/snapshotOfSet';
import { useWrite } from './useWrite';

/** Logs a show of the set, or of none, dated today, and opens it. */
export function useLogShow() {
  const navigation = useNavigation();
  const write = useWrite();
  return async (setId: string | null) => {
    const made = await write(async (tx) =>
      createShow(tx, { setId, snapshot: setId === null ? [] : await snapshotOfSet(tx, setId) }),
    );
    if (made.ok) navigation.navigate('Show', { showId: made.value.id, isNew: true });
  };
}
