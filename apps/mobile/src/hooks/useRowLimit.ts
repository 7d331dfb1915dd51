import { startTransition, useEffect, useState } from 'react';

/** About a screenful. Mounting a hundred at once would freeze the screen just as it appears. */
const ROWS_AT_A_TIME = 12;

/** How many rows of a list that is not virtualised to draw so far. */
export function useRowLimit(rowCount: number, atATime = ROWS_AT_A_TIME) {
  const [limit, setLimit] = useState(atATime);
  useEffect(() => {
    const next = limit + atATime;
    // Once all are drawn there is no limit, so that no later edit hides a row.
    startTransition(() => setLimit(next < rowCount ? next : Infinity));
  }, [atATime, limit, rowCount]);
  return limit;
}
