import { fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { openMediaStore } from '@/services/media/openMediaStore';
import { renderApp } from '@/test-utils/renderApp';
import { fillWithSample, sampleBytes } from '@/test-utils/sampleLibrary';
import { testDevice } from '@/test-utils/testDevice';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

// Its native half is stood in for by a "zip" that is a JSON map of paths to bytes.
jest.mock('react-native-zip-archive', () => {
  const { Directory, File } = jest.requireActual('expo-file-system');
  const at = (path) => `file://${path}`;
  const filesIn = (folder, prefix) =>
    folder
      .list()
      .flatMap((item) =>
        item instanceof Directory
          ? filesIn(item, `${prefix}${item.name}/`)
          : [[prefix + item.name, [...item.bytesSync()]]],
      );
  const entriesOf = (path) => JSON.parse(new File(at(path)).textSync());
  return {
    subscribe: () => ({ remove() {} }),
    zip: async (folder, path) =>
      new File(at(path)).write(JSON.stringify(filesIn(new Directory(at(folder)), ''))),
    listContents: async (path) =>
      entriesOf(path).map(([name, bytes]) => ({ path: name, size: bytes.length })),
    async unzip(path, folder) {
      for (const [name, bytes] of entriesOf(path)) {
        const file = new File(at(folder), name);
        file.create({ intermediates: true });
        file.write(Uint8Array.from(bytes));
      }
    },
  };
});

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

function pick(content) {
  const file = new File(Paths.cache, 'picked.zip');
  file.write(content);
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: file.uri }] });
  return press(/Import archive/);
}

test('erasing offers an export, which brings everything back and asks about newer work', async () => {
  const device = await testDevice(
    undefined,
    undefined,
    undefined,
    undefined,
    await openMediaStore(),
  );
  await fillWithSample(device);
  const setNames = async () =>
    (await device.notebook.read((db) => db.all('set'))).map(({ name }) => name);
  await renderApp({ device, url: '/settings' });
  await screen.findByText('Never exported from this device');

  await press('Erase library');
  await press('Export first');
  await screen.findByText('Archive exported');
  fireEvent.changeText(await screen.findByTestId('confirm-word'), 'ERASE');
  await press('Erase everything');
  await screen.findByText('Library erased');
  await screen.findByText(/^Last export: /);
  expect([await setNames(), await device.media.list()]).toEqual([[], []]);
  const archive = new File(shareAsync.mock.calls[0][0]).textSync();

  await pick('A shopping list');
  await screen.findByText(/This is not a zip file.* Nothing was changed/);

  await pick(archive);
  await screen.findByText('Archive imported, with 2 bits');
  expect(await setNames()).toEqual(['Tight five']);
  expect([...(await device.media.read('take.m4a', 0, Infinity))]).toEqual([
    ...sampleBytes('take.m4a'),
  ]);

  await device.notebook.write((tx) => tx.patch('set', ['five'], { name: 'Loose six' }));
  await pick(archive);
  await screen.findByText(/Set: Loose six/);
  await press('Keep newer');
  await screen.findByText('Nothing new in this archive');
  expect(await setNames()).toEqual(['Loose six']);

  await pick(archive);
  await press('Overwrite');
  await screen.findByText('Archive imported');
  expect(await setNames()).toEqual(['Tight five']);
});
