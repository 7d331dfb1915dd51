import { isSearch } from '@notebook/domain/search/query';
import type { BitFilter } from '@/services/db/bitList';
import type { CountedLabel } from '@/services/db/labelList';

/** More would be a long way to swipe; the filter sheet has them all. */
const CHIPS_MAX = 12;

/** Whether some bits may be hidden. */
export const isNarrowed = ({ query, labelIds, status }: BitFilter) =>
  isSearch(query) || labelIds.length > 0 || status !== null;

export const toggled = (ids: string[], id: string) =>
  ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id];

/** The most used labels, led by any chosen one that is not among them. */
export function labelsForChips(labels: CountedLabel[], chosenIds: string[]): CountedLabel[] {
  const common = labels.filter(({ count }) => count > 0).slice(0, CHIPS_MAX);
  return [
    ...labels.filter((label) => chosenIds.includes(label.id) && !common.includes(label)),
    ...common,
  ];
}
