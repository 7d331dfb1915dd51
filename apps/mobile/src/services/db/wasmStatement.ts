import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { SqlValue } from './driver';

type Call = (...args: (number | bigint)[]) => number;
type CallName =
  | 'bind_double'
  | 'bind_int64'
  | 'bind_null'
  | 'bind_text'
  | 'clear_bindings'
  | 'column_bytes'
  | 'column_double'
  | 'column_text'
  | 'column_type'
  | 'db_handle'
  | 'reset'
  | 'step';

/** UTF-8 takes at most this many bytes for one UTF-16 unit. */
const MAX_BYTES_PER_UNIT = 3;
/** Holds the texts of an ordinary row. Longer ones get room of their own. */
const TEXT_ROOM_BYTES = 65_536;

/**
 * Runs prepared statements through SQLite's C functions. The library's own wrappers check and
 * allocate for each value, which in a bulk write takes longer than SQLite's work.
 */
export function statementRunner({ capi, wasm, SQLite3Error }: Sqlite3Static) {
  const c = wasm.exports as Record<`sqlite3_${CallName}`, Call>;
  const encoder = new TextEncoder();
  const decoder = new TextDecoder('utf-8', { ignoreBOM: true });
  const textRoom = wasm.alloc(TEXT_ROOM_BYTES);

  function failure(statement: number, code: number) {
    const message = capi.sqlite3_errmsg(c.sqlite3_db_handle(statement));
    return new SQLite3Error(`${capi.sqlite3_js_rc_str(code)}: ${message}`);
  }

  function bind(statement: number, params: SqlValue[], room: number) {
    let free = room;
    for (let index = 0; index < params.length; index++) {
      const value = params[index] ?? null;
      let code: number;
      if (typeof value === 'string') {
        const target = wasm.heap8u().subarray(free, free + value.length * MAX_BYTES_PER_UNIT);
        const { written } = encoder.encodeInto(value, target);
        code = c.sqlite3_bind_text(statement, index + 1, free, written, capi.SQLITE_STATIC);
        free += written;
      } else if (value === null) code = c.sqlite3_bind_null(statement, index + 1);
      else if (Number.isSafeInteger(value)) {
        code = c.sqlite3_bind_int64(statement, index + 1, BigInt(value));
      } else code = c.sqlite3_bind_double(statement, index + 1, value);
      if (code !== capi.SQLITE_OK) throw failure(statement, code);
    }
  }

  function column(statement: number, index: number): SqlValue {
    const type = c.sqlite3_column_type(statement, index);
    if (type === capi.SQLITE_NULL) return null;
    if (type !== capi.SQLITE_TEXT) return c.sqlite3_column_double(statement, index);
    const start = c.sqlite3_column_text(statement, index) >>> 0;
    const end = start + c.sqlite3_column_bytes(statement, index);
    return decoder.decode(wasm.heap8u().subarray(start, end));
  }

  return function run(statement: number, params: SqlValue[], columns: string[]) {
    let textBytes = 0;
    for (const value of params) {
      if (typeof value === 'string') textBytes += value.length * MAX_BYTES_PER_UNIT;
    }
    const room = textBytes > TEXT_ROOM_BYTES ? wasm.alloc(textBytes) : textRoom;
    const rows: Record<string, SqlValue>[] = [];
    try {
      bind(statement, params, room);
      let code: number;
      while ((code = c.sqlite3_step(statement)) === capi.SQLITE_ROW) {
        const row: Record<string, SqlValue> = {};
        columns.forEach((name, index) => (row[name] = column(statement, index)));
        rows.push(row);
      }
      if (code !== capi.SQLITE_DONE) throw failure(statement, code);
      return rows;
    } finally {
      c.sqlite3_reset(statement);
      c.sqlite3_clear_bindings(statement);
      if (room !== textRoom) wasm.dealloc(room);
    }
  };
}
