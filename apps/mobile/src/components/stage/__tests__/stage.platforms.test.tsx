import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';
import notifee from 'react-native-notify-kit';
import * as vibration from '@/services/device/vibration';
import { createBit } from '@/services/material/createBit';
import { addBitsToSet, createSet } from '@/services/sets/writeSet';
import { renderApp } from '@/test-utils/renderApp';
import { testDevice } from '@/test-utils/testDevice';

jest.mock('@/services/device/vibration', () => ({ vibrate: jest.fn(async () => {}) }));

const press = async (testID) => fireEvent.press(await screen.findByTestId(testID));
const expectText = (testID, text) =>
  waitFor(() => expect(screen.getByTestId(testID)).toHaveTextContent(text));
const cuesFelt = () =>
  vibration.vibrate.mock.calls.flat().filter((feel) => feel === 'cue' || feel === 'timeUp');

let device;
let monotonicMs;
let listeners;

function setAppState(state) {
  AppState.currentState = state;
  [...listeners].forEach((listener) => listener(state));
}

/** Moves both clocks, and has the app look at them without waiting for its next tick. */
function pass(seconds) {
  monotonicMs += seconds * 1000;
  device.clock.now += seconds * 1000;
  setAppState('active');
}

beforeEach(async () => {
  jest.clearAllMocks();
  monotonicMs = 0;
  listeners = new Set();
  AppState.currentState = 'active';
  jest.spyOn(performance, 'now').mockImplementation(() => monotonicMs);
  AppState.addEventListener.mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  device = await testDevice(undefined, { now: Date.now() });
});

async function openSet() {
  const made = await device.notebook.write(async (tx) => {
    const bits = Object.entries({ Airports: 60, Dentist: 90, Landlord: 120 }).map(
      ([title, targetSec]) => createBit(tx, { title }, { body: `A word on ${title}.`, targetSec }),
    );
    const { id } = createSet(tx, { name: 'Tuesday' });
    await addBitsToSet(
      tx,
      id,
      bits.map(({ bit }) => bit.id),
    );
    return { bits, setId: id };
  });
  return { ...made, app: await renderApp({ device, url: `/sets/${made.setId}` }) };
}

async function startShow(target) {
  fireEvent.changeText(await screen.findByTestId('live-target'), target);
  await press('live-start');
  await screen.findByTestId('live-show');
}

const lengthsOf = (bits) =>
  device.notebook.read((db) =>
    Promise.all(bits.map(async ({ version }) => (await db.get('version', version.id)).targetSec)),
  );

test('a practice of 70, 80 and 120 s reads +10, −10 and 0, and its times become lengths', async () => {
  const { app, bits, setId } = await openSet();
  await press('set-practice');
  await press('practice-start');
  await expectText('practice-bit', 'Airports');
  pass(70);
  await press('practice-next');
  await expectText('practice-bit', 'Dentist');
  await press('practice-pause');
  pass(500);
  await press('practice-pause');
  pass(80);
  await expectText('practice-set-elapsed', '2:30');
  await press('practice-next');
  await expectText('practice-next', 'Finish');
  pass(120);
  await press('practice-next');

  const rows = await screen.findAllByTestId('practice-segment');
  expect(rows[0]).toHaveTextContent(/Airports\+10 s.*Long.*Planned 1:00 · Actual 1:10/);
  expect(rows[1]).toHaveTextContent(/Dentist−10 s.*Short/);
  expect(rows[2]).toHaveTextContent(/Landlord0 s.*On time/);
  await press('practice-use-all');
  await waitFor(async () => expect(await lengthsOf(bits)).toEqual([70, 80, 120]));

  await app.relaunch(`/practice?setId=${setId}`);
  await expectText('practice-run', /4:30 of 5:00/);
});

test('finishing early calls no bit short, and takes a part as a length only when asked', async () => {
  const { bits } = await openSet();
  await press('set-practice');
  await press('practice-start');
  await screen.findByTestId('practice-running');
  pass(50);
  await press('practice-next');
  pass(20);
  await press('practice-finish-early');

  const rows = await screen.findAllByTestId('practice-segment');
  expect(rows[1]).toHaveTextContent(/Stopped here/);
  expect(rows[2]).toHaveTextContent(/Not reached/);
  await press('practice-use-all');
  await expectText('practice-use', 'Use 0:20 as length');
  expect(await lengthsOf(bits)).toEqual([50, 90, 120]);
  await press('practice-use');
  await waitFor(async () => expect(await lengthsOf(bits)).toEqual([50, 20, 120]));
});

test('a bit is practised from its editor, against the target that is typed', async () => {
  const { app, bits } = await openSet();
  const running = await app.relaunch(`/bits/${bits[1].bit.id}`);
  await press('bit-practice');
  fireEvent.changeText(await screen.findByTestId('practice-target'), '100');
  await press('practice-start');
  await screen.findByTestId('practice-running');
  pass(110);
  await running.relaunch();
  await expectText('practice-bit-elapsed', '1:50');
  await press('practice-next');
  await expectText('practice-segment', /Dentist\+10 s.*On time.*Planned 1:40/);
});

test('a five-minute show cues at 4:00 and 5:00, runs over, and is logged as it began', async () => {
  const { bits, setId } = await openSet();
  await press('set-live');
  await startShow('5');
  await device.notebook.write((tx) => tx.patch('version', [bits[0].version.id], { body: 'New.' }));
  pass(239);
  await expectText('live-remaining', '1:01');
  expect(cuesFelt()).toEqual([]);
  pass(1);
  await expectText('live-cue', '1:00 left');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('1:00 left');
  pass(59);
  expect(cuesFelt()).toEqual(['cue']);
  pass(1);
  await expectText('live-remaining', '0:00');
  pass(5);
  await expectText('live-remaining', '+0:05 over');
  expect(cuesFelt()).toEqual(['cue', 'timeUp']);

  await press('live-end');
  await press('confirm-accept');
  await waitFor(() => expect(screen.queryByTestId('live-show')).not.toBeOnTheScreen());
  const [show] = await device.notebook.read((db) => db.all('show'));
  expect(show).toMatchObject({ setId, stageSec: 305 });
  expect(show.snapshot[0].body).toBe('A word on Airports.');
});

test('a locked phone gets notifications, and on waking only the latest missed cue', async () => {
  await renderApp({ device, url: '/live' });
  await startShow('10');
  pass(100);
  const lockedAt = device.clock.now;
  setAppState('background');
  await waitFor(() => expect(notifee.createTriggerNotification).toHaveBeenCalledTimes(3));
  const alerts = notifee.createTriggerNotification.mock.calls.map(([{ title }, { timestamp }]) => [
    title,
    Math.round((timestamp - lockedAt) / 1000),
  ]);
  expect(alerts).toEqual([
    ['5:00 left', 200],
    ['1:00 left', 440],
    ['Time is up', 500],
  ]);

  notifee.cancelAllNotifications.mockClear();
  device.clock.now += 450_000;
  setAppState('active');
  await expectText('live-elapsed', '9:10');
  await expectText('live-cue', '0:50 left');
  expect(cuesFelt()).toEqual(['cue']);
  await waitFor(() => expect(notifee.cancelAllNotifications).toHaveBeenCalled());
});

test('a show outlives a relaunch, a clock set back and a failed save', async () => {
  const first = await renderApp({ device, url: '/live' });
  await startShow('5');
  pass(245);
  device.stage.attachRecording('take-1');
  device.clock.now += 10_000;
  const second = await first.relaunch('/settings');
  await expectText('live-elapsed', '4:15');

  device.clock.now -= 3_600_000;
  pass(5);
  await expectText('live-elapsed', '4:20');
  device.clock.now -= 3_600_000;
  const { notebook } = (await second.relaunch('/')).device;
  await expectText('live-elapsed', '4:20');
  expect(cuesFelt()).toEqual(['cue']);

  jest.spyOn(notebook, 'write').mockRejectedValueOnce(new Error('disk I/O error'));
  await press('live-end');
  await press('confirm-accept');
  await screen.findByText(/Not saved/);
  await press('live-end');
  await press('confirm-accept');
  await waitFor(() => expect(screen.queryByTestId('live-show')).not.toBeOnTheScreen());
  expect(await notebook.read((db) => db.all('show'))).toMatchObject([
    { stageSec: 260, recordingIds: ['take-1'] },
  ]);
});
