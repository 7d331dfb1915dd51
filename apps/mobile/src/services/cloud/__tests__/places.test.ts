import { startDriveMock } from '@/test-utils/driveMock';
import { memoryPlace } from '@/test-utils/memoryCloud';
import { observePlaces, PLACE_CONTRACT } from '@/test-utils/placeContract';
import { drivePlace } from '../drivePlace';

it('holds the in-memory place to the contract', async () => {
  expect(await observePlaces(memoryPlace(), memoryPlace())).toEqual(PLACE_CONTRACT);
});

describe('Google Drive, against a mock', () => {
  let mock;
  let tokens;
  const account = { token: async () => tokens[0], forget: async () => tokens.shift() };
  const write = () => drivePlace(account, 'one').write('a.json', Uint8Array.of(1));
  const failureOf = (call) => call.catch((error) => error.failure);

  beforeEach(async () => {
    mock = await startDriveMock();
    tokens = ['fresh'];
    globalThis.fetch = mock.fetch;
    // The library leaves a timer running after each request.
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  });
  afterEach(() => {
    jest.useRealTimers();
    mock.stop();
  });

  it('meets the contract, across pages', async () => {
    const seen = await observePlaces(drivePlace(account, 'one'), drivePlace(account, 'two'));
    expect(seen).toEqual(PLACE_CONTRACT);
  });

  it('replaces a token that has expired', async () => {
    tokens = ['expired', 'fresh'];
    await write();
    expect(await drivePlace(account, 'one').list()).toEqual(['a.json']);
  });

  it.each([
    [{ isFull: true }, 'full'],
    [{ isBusy: true }, 'unreachable'],
    [{ token: 'revoked' }, 'signedOut'],
  ])('reports %p as %p', async (state, failure) => {
    Object.assign(mock.drive, state);
    tokens = ['fresh', 'fresh'];
    expect(await failureOf(write())).toBe(failure);
  });
});
