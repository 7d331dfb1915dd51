import type { Envelope } from '@notebook/domain/records/envelope';
import type { Fields, Kind } from '@notebook/domain/records/kinds';
import type { Statement } from '../driver';
import type { Reader } from '../reader';

export interface Change<K extends Kind = Kind> {
  n: number;
  before: Envelope<K> | undefined;
  after: Envelope<K>;
}

/** Tables that are worked out from the records, and can always be made again from them. */
export interface Projection {
  /** Name to the SQL that creates it. Any change here rebuilds all derived tables at launch. */
  tables: Record<string, string>;
  /** Raise it when the same records would now give other rows. */
  revision: number;
  /** The changed records are stored already. `run` writes within the same transaction. */
  update(
    changes: Change[],
    db: Reader,
    run: (statements: Statement[]) => Promise<void>,
  ): Promise<void>;
}

export const changesOf = <K extends Kind>(changes: Change[], kind: K) =>
  changes.filter((change): change is Change<K> => change.after.kind === kind);

/** The record's fields as they were and as they are, where it had any. */
export const bothSides = <K extends Kind>({ before, after }: Change<K>): Fields[K][] =>
  [before?.data, after.data].flatMap((data) => (data ? [data] : []));
