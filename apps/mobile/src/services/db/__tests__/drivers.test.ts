import { memoryDriver } from '@/test-utils/testDevice';
import { multiRow } from '../multiRow';

test.each([
  ['one at a time', (statement) => [statement]],
  ['many in a statement, as on a phone', multiRow],
])('values come back as they went in, %s', async (_name, grouped) => {
  const values = [
    null,
    '',
    '\ufeffmark',
    'nul\0inside',
    'żółć 🎤',
    '漢'.repeat(70_000),
    0,
    -1.5,
    8.64e15,
  ];
  const rows = Array.from({ length: 300 }, (_, n) => [n, n < values.length ? values[n] : `${n}`]);
  const driver = memoryDriver();
  await driver.exec('CREATE TABLE t (n INTEGER PRIMARY KEY, value)');
  await driver.run(grouped({ sql: 'INSERT INTO t VALUES (?, ?)', rows }));
  await driver.run(grouped({ sql: 'DELETE FROM t WHERE n = ?', rows: [[298], [299]] }));
  expect((await driver.all('SELECT n, value FROM t', [])).map(Object.values)).toEqual(
    rows.slice(0, 298),
  );
  await expect(driver.run(grouped({ sql: 'INSERT INTO t VALUES (?, ?)', rows }))).rejects.toThrow(
    'UNIQUE',
  );
});
