import { waitFor } from '@testing-library/react-native';
import { testDevice } from '@/test-utils/testDevice';
import { createRecorder } from '../recorder';

const FIELDS = { kind: 'audio', source: 'show', name: 'Tight five', bitId: null };

async function studio() {
  const device = await testDevice();
  const tape = { permission: Promise.resolve(), on: false };
  const equipment = {
    async start() {
      await tape.permission;
      tape.on = true;
      const ended = new Promise((stop, fail) => Object.assign(tape, { stop, fail }));
      return { ended: ended.finally(() => (tape.on = false)), stop: tape.stop };
    },
    collect: jest.fn(async ({ id }) => ({ file: `${id}.m4a`, durationMs: 4_000 })),
    tidy: jest.fn(),
  };
  const launch = () => createRecorder(device, async () => equipment);
  const recorder = launch();
  const roll = () => new Promise((resolve) => recorder.start(FIELDS, resolve));
  const stored = () => device.notebook.read((db) => db.all('recording'));
  return { tape, equipment, launch, recorder, roll, stored };
}

test('a take that a crash cut off is stored once, under the id that was given out', async () => {
  const { launch, recorder, roll, stored, equipment } = await studio();
  const id = await roll();
  await recorder.recover();
  expect(await stored()).toEqual([]);
  await launch().recover();
  await launch().recover();
  expect(await stored()).toMatchObject([{ id, name: 'Tight five', transcriptState: 'pending' }]);
  expect(equipment.collect).toHaveBeenCalledTimes(1);
});

test('a full disk ends the take, and what was recorded waits for another try', async () => {
  const { tape, equipment, recorder, roll, stored } = await studio();
  const error = new Error('No space left');
  equipment.collect.mockRejectedValueOnce(error);
  await roll();
  tape.fail(error);
  await waitFor(() => expect(recorder.state().unsaved).toMatchObject([{ error }]));
  expect(recorder.state()).toMatchObject({ phase: 'idle', trouble: { type: 'cutShort', error } });
  expect(equipment.tidy).not.toHaveBeenCalled();
  await recorder.recover();
  expect([(await stored()).length, recorder.state().unsaved]).toEqual([1, []]);
});

test('permission that comes after Stop leaves the microphone off and stores nothing', async () => {
  const { tape, equipment, recorder, stored } = await studio();
  tape.permission = new Promise((grant) => (tape.grant = grant));
  recorder.start(FIELDS);
  await recorder.stop();
  tape.grant();
  await waitFor(() => expect(equipment.tidy).toHaveBeenCalled());
  expect([tape.on, recorder.state().phase, await stored()]).toEqual([false, 'idle', []]);
});

test('a take of which nothing can be played is reported once, and stores nothing', async () => {
  const { launch, roll, stored, equipment } = await studio();
  equipment.collect.mockResolvedValue(null);
  await roll();
  const told = jest.fn();
  for (const recorder of [launch(), launch()]) {
    recorder.onResult(told);
    await recorder.recover();
  }
  expect([told.mock.calls, await stored()]).toMatchObject([[[{ type: 'empty' }]], []]);
});
