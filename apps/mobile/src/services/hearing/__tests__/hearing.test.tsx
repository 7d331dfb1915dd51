import { newRecording } from '@notebook/domain/records/recording';
import { oneJoke } from '@notebook/domain/sound/__tests__/madeSound';
import { wavOf } from '@notebook/domain/sound/pcm';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '@/test-utils/renderApp';
import { testDevice } from '@/test-utils/testDevice';
import { HearingError } from '../hearing';

jest.mock('expo-audio', () => jest.requireActual('@/test-utils/playerMocks').audio);
jest.mock('expo-video', () => jest.requireActual('@/test-utils/playerMocks').video);

const line = (startMs, text) => ({ startMs, endMs: startMs + 3_000, text, edited: false });
const LINES = [line(0, 'My land lord texts.'), line(12_000, 'He signs it, the boiler.')];

async function deviceWithTake(source, transcribe) {
  const device = await testDevice();
  (await device.loadHearing()).transcriber = { transcribe };
  const take = { id: 'take', kind: 'audio', file: 'take.wav', durationMs: 15_000, createdAt: 1 };
  await device.media.write(take.file, (append) => append(wavOf(oneJoke())));
  await device.notebook.write((tx) => tx.put('recording', newRecording({ ...take, source })));
  return device;
}

const stored = (device, kind, id) => device.notebook.read((db) => db.get(kind, id));
const failingOnce = () =>
  jest.fn().mockRejectedValueOnce(new HearingError('engine', 'busy')).mockResolvedValue(LINES);

test('a recording gets its laugh and a transcript that the Library finds', async () => {
  const transcribe = jest.fn().mockResolvedValue(LINES);
  await renderApp({ device: await deviceWithTake('show', transcribe) });
  await waitFor(() => expect(transcribe).toHaveBeenCalled(), { timeout: 20_000 });
  expect(transcribe.mock.calls).toMatchObject([['take.wav', { allowCloud: false }]]);

  fireEvent.changeText(await screen.findByTestId('library-search'), 'boiler');
  const hit = await screen.findByTestId('transcript-hit');
  expect(hit).toHaveTextContent(/the boiler.*0:12/);
  fireEvent.press(hit);
  expect(await screen.findByTestId('laugh-marker')).toHaveTextContent(/0:0[78]/);
  expect(screen.getAllByTestId('transcript-line')).toHaveLength(2);
});

test('a failure gives its reason and keeps the laugh, and Retry keeps what was typed', async () => {
  const device = await deviceWithTake('show', failingOnce());
  await renderApp({ device, url: '/recordings/take' });
  expect(
    await screen.findByTestId('transcript-failure', {}, { timeout: 20_000 }),
  ).toHaveTextContent(/busy/);
  await screen.findByTestId('laugh-marker');
  fireEvent.press(screen.getByTestId('transcript-add'));
  fireEvent.changeText(await screen.findByTestId('transcript-input'), 'My landlord texts.');
  fireEvent.press(await screen.findByTestId('transcript-done'));
  await waitFor(() => expect(screen.queryByTestId('transcript-input')).toBeNull());

  fireEvent.press(screen.getByTestId('transcript-retry'));
  await screen.findByText(LINES[1].text);
  const { transcript } = await stored(device, 'recording', 'take');
  expect(transcript.map(({ text }) => text)).toEqual(['My landlord texts.', LINES[1].text]);
});

test('a spoken idea keeps its sound when transcription fails, and stays one bit', async () => {
  const device = await deviceWithTake('capture', failingOnce());
  const stop = device.hearing.start({ allowCloud: false });
  await waitFor(() => expect(device.hearing.statusOf('take')?.state).toBe('failed'), {
    timeout: 20_000,
  });
  const { bitId, file } = await stored(device, 'recording', 'take');
  const bit = await stored(device, 'bit', bitId);
  expect(bit.title).toBe('Spoken idea');
  expect(await device.media.list()).toEqual([file]);
  stop();

  await renderApp({ device: await device.relaunch() });
  await screen.findAllByText(/He signs it/);
  expect(screen.getAllByTestId('bit-row')).toHaveLength(1);
  const { body } = await stored(device, 'version', bit.activeVersionId);
  expect(body).toBe('My land lord texts. He signs it, the boiler.');
});
