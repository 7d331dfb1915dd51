import { isValidFile } from 'react-native-video-trim';
import { collectSpool } from '../spool';

/** Each file's path, and when it was last written. */
const mockDisk = new Map();

jest.mock('expo-file-system', () => {
  class File {
    constructor(uri) {
      const name = uri.split('/').at(-1);
      Object.assign(this, { uri, name, extension: name.slice(name.lastIndexOf('.')) });
      Object.assign(this, { exists: mockDisk.has(uri), modificationTime: mockDisk.get(uri) });
    }
    delete = () => mockDisk.delete(this.uri);
  }
  class Directory {
    constructor(parent, name) {
      const inside = [...mockDisk.keys()].filter((uri) => uri.startsWith(`${parent}/${name}/`));
      Object.assign(this, { exists: true, list: () => inside.map((uri) => new File(uri)) });
    }
  }
  return { File, Directory, Paths: { cache: 'cache' } };
});
jest.mock('../../media/openMediaStore', () => ({
  mediaFile: (name) => new (jest.requireMock('expo-file-system').File)(`media/${name}`),
  async moveIntoMedia(file, name) {
    file.delete();
    mockDisk.set(`media/${name}`, file.modificationTime);
  },
}));
jest.mock('react-native-video-trim', () => ({ isValidFile: jest.fn() }));

const TAKE = { id: 'take', kind: 'video', createdAt: 1_000 };

beforeEach(() => {
  mockDisk.clear();
  mockDisk.set('cache/Camera/cut-off.mp4', 9_000);
});

test('a video that a crash cut off is kept as far as it plays', async () => {
  isValidFile.mockResolvedValue({ isValid: true, duration: 7_000 });
  expect(await collectSpool(TAKE)).toEqual({ file: 'take.mp4', durationMs: 7_000 });
  expect([...mockDisk.keys()]).toEqual(['media/take.mp4']);
});

test('a video of which nothing plays leaves no file behind', async () => {
  isValidFile.mockResolvedValue({ isValid: false, duration: -1 });
  expect(await collectSpool(TAKE)).toBeNull();
  expect([...mockDisk.keys()]).toEqual([]);
});
