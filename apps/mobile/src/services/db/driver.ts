export type SqlValue = string | number | null;

/** One statement, run once for each row of parameters. */
export interface Statement {
  sql: string;
  rows: SqlValue[][];
}

/** One SQLite connection. The notebook's queue sees to it that calls never overlap. */
export interface SqlDriver {
  all<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  /** In one trip to the database, which is what makes bulk writes fast. */
  run(statements: Statement[]): Promise<void>;
  exec(script: string): Promise<void>;
  close(): Promise<void>;
}

export interface OpenOptions {
  /** Ask the tab that has the notebook to hand it over, rather than fail. */
  takeOver: boolean;
  /** Another tab wants the notebook. It gets it once the driver is closed. */
  onWantedElsewhere: () => void;
}

export type OpenDriver = (options: OpenOptions) => Promise<SqlDriver>;

/** For `column IN …`, with the list bound as one JSON parameter however long it is. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';
