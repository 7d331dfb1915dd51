import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Linking } from 'react-native';
import { listenForText } from '../listen';

jest.mock('@/services/outside/switches', () => ({ isOn: (name) => name === 'share' }));

test('shared text opens the capture link once, and is kept until it has', async () => {
  getSharedPayloads.mockReturnValue([{ shareType: 'text', value: 'Gym & tonic' }]);
  clearSharedPayloads.mockImplementation(() => getSharedPayloads.mockReturnValue([]));
  const open = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  open.mockRejectedValueOnce(new Error('Not now'));
  const listen = jest.spyOn(Linking, 'addEventListener');
  const outcomes = [];
  await new Promise((done) => {
    listenForText(async (work) => {
      const outcome = await work().then(
        () => 'done',
        () => 'failed',
      );
      if (outcomes.push(outcome) === 3) done();
    });
    const [, onUrl] = listen.mock.calls.at(-1);
    onUrl({ url: 'comedyset://expo-sharing' });
    onUrl({ url: 'comedyset://expo-sharing' });
  });
  expect(outcomes).toEqual(['failed', 'done', 'done']);
  expect(open.mock.calls).toEqual(Array(2).fill(['comedyset://capture?text=Gym%20%26%20tonic']));
});
