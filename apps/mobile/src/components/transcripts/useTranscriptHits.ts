import { isSearch } from '@notebook/domain/search/query';
import { useEffect, useState } from 'react';
import type { BitFilter } from '@/services/db/bitList';
import { useTranscriptHitsQuery } from '@/stores/transcriptsApi';

/** Reads take turns, so this one waits for a pause in the typing and the bits come first. */
const SEARCH_AFTER_MS = 250;

/** Null when there are none. A recording has no label or status, so those filters leave it out. */
export function useTranscriptHits({ query, labelIds, status }: BitFilter) {
  const wanted = isSearch(query) && labelIds.length === 0 && status === null ? query : '';
  const [asked, setAsked] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setAsked(wanted), SEARCH_AFTER_MS);
    return () => clearTimeout(timer);
  }, [wanted]);
  const { hits } = useTranscriptHitsQuery(asked, {
    skip: asked === '',
    selectFromResult: ({ data }) => ({ hits: data?.length ? data : null }),
  });
  return wanted && asked ? hits : null;
}
