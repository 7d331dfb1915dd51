import { startTransition, useEffect, useState } from 'react';

/** About a screenful. Mounting a hundred at once would freeze the screen just as it appears. */
const ROWS_AT_A_TIME = 12;

/** How many rows of a list that is not virtualised to draw so far. */
export function useRowLimit(rowCount: number) {
  const [limit, setLimit] = useState(ROWS_AT_A_TIME);
  useEffect(() => {
    const next = limit + ROWS_AT_A_TIME;
    // Once all are drawn there is no limit, so that no later edit hides a row.
    startTransition(() => setLimit(next < rowCount ? next : Infinity));
  }, [limit, rowCount]);
  return limit;
}
