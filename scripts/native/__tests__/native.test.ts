import { permissionsIn, trackersIn } from '../linked';

test('a tracker is found among dependencies, and not in a comment', () => {
  const line = "  implementation 'com.google.mlkit:text-recognition:16'";
  expect(trackersIn(`// no firebase\n${line}\n  api 'androidx.core:core'`)).toEqual([line]);
});

test('a permission that the app removes is not counted', () => {
  const ask = (name, more = '') =>
    `<uses-permission android:name="android.permission.${name}"${more}/>`;
  expect(permissionsIn([ask('CAMERA') + ask('NFC'), ask('NFC', ' tools:node="remove"')])).toEqual([
    'CAMERA',
  ]);
});
