import { blankVersion } from '@notebook/domain/records/blank';
import { foreignId, keptIds } from '@notebook/domain/sharing/messages';
import fc from 'fast-check';
import { MixedFolderError, shareArea } from '@/services/cloud/areas';
import { createBit } from '@/services/material/createBit';
import { createSet } from '@/services/sets/writeSet';
import { testDevice } from '@/test-utils/testDevice';
import { changeAddressBook } from '../addressBook';
import { readInbox, readThread } from '../inbox';
import { addComment, answerPitch, createShare, stopSharing } from '../shareActions';
import { readSharedItem } from '../sharedItem';

const CLEAN = 'My bank says my call matters. It matters so much they keep it for an hour.';

async function twoComics() {
  const [sender, receiver] = [await testDevice(), await testDevice()];
  const { areas } = sender.cloud;
  receiver.cloud.areas = areas;
  await sender.sharing.setOwnName('Sender');
  const contact = await sender.sharing.addFolder();
  await receiver.sharing.addFolder();
  const { bit, version } = await sender.notebook.write((tx) => {
    const alternates = [
      { id: 'told', text: 'My' },
      { id: 'other', text: 'SECRET alternate' },
    ];
    const span = {
      id: 'span',
      start: 0,
      end: 2,
      detached: false,
      activeAlternateId: 'told',
      alternates,
    };
    const made = createBit(
      tx,
      { notes: 'SECRET note', cue: 'SECRET' },
      { body: CLEAN, spans: [span] },
    );
    tx.put('version', { ...blankVersion('blue', made.bit.id, tx.now), body: 'SECRET wording' });
    tx.put('bit', { ...made.bit, activeVersionId: 'blue' });
    return made;
  });
  const settle = async () => {
    for (const { sharing } of [sender, receiver, sender]) await sharing.runNow();
  };
  const send = async (
    isPitch,
    source = { itemType: 'bit', itemId: bit.id, versionId: version.id },
  ) => {
    const id = await sender.notebook.write(async (tx) =>
      createShare(tx, { ...source, item: await readSharedItem(tx, source), isPitch, contact }),
    );
    await settle();
    return id;
  };
  const rewrite = (device, id, body) =>
    device.notebook.write((tx) => tx.patch('version', [id], { body, spans: [] })).then(settle);
  const everyByte = () =>
    [...areas.values()]
      .flatMap((files) => [...files])
      .map(([name, bytes]) => name + new TextDecoder().decode(bytes))
      .join();
  return { sender, receiver, contact, areas, bit, version, settle, send, rewrite, everyByte };
}

const inbox = ({ notebook }) => notebook.read(readInbox);

it('writes nothing of other versions, alternates or notes, for a bit or a set', async () => {
  const { sender, bit, version, send, rewrite, everyByte } = await twoComics();
  const setId = await sender.notebook.write(async (tx) => {
    const { id } = createSet(tx, { name: 'Five' });
    const entry = (versionId) => ({ type: 'bit', id: tx.newId(), bitId: bit.id, versionId });
    await tx.patch('set', [id], {
      entries: [entry(version.id), entry('lost')],
      bench: [entry('blue')],
    });
    return id;
  });
  await send(false);
  await send(false, { itemType: 'set', itemId: setId });
  expect(everyByte()).toContain(CLEAN);
  expect(everyByte()).not.toContain('SECRET');
  await rewrite(sender, 'blue', 'SECRET rewrite');
  await sender.notebook.write((tx) => tx.patch('version', [version.id], { deleted: true }));
  await sender.sharing.runNow();
  expect(everyByte()).not.toContain('SECRET');
});

it('brings edits out and comments back, and takes the files away when stopped', async () => {
  const { sender, receiver, version, settle, send, rewrite, everyByte } = await twoComics();
  const id = await send(false);
  await rewrite(sender, version.id, 'Tighter');
  receiver.cloud.failure = 'signedOut';
  await receiver.notebook.write((tx) => addComment(tx, foreignId(id), 'Receiver', '<b>Yes</b>'));
  await settle();
  expect(receiver.sharing.getStatus()).toMatchObject({ failure: 'signedOut', waiting: 1 });
  expect(await inbox(receiver)).toMatchObject([
    { share: { item: { body: 'Tighter' } }, comments: [{ queued: true }] },
  ]);

  receiver.cloud.failure = null;
  await settle();
  await settle();
  expect(await inbox(sender)).toMatchObject([
    { unread: 1, comments: [{ authorName: 'Receiver', text: '<b>Yes</b>' }] },
  ]);

  await sender.notebook.write((tx) => stopSharing(tx, id));
  await settle();
  expect(everyByte()).toBe('');
  expect(await inbox(receiver)).toMatchObject([{ share: { stopped: true } }]);
});

it('makes one credited bit of a kept pitch, which follows the sender until it is rewritten', async () => {
  const { sender, receiver, version, send, rewrite } = await twoComics();
  const id = foreignId(await send(true));
  const keep = () => receiver.notebook.write((tx) => answerPitch(tx, id, 'kept'));
  const keptText = async () =>
    (await receiver.notebook.read((db) => db.all('version'))).map(({ body }) => body);
  await Promise.all([keep(), keep()]);
  await rewrite(sender, version.id, 'Second draft');
  expect(await receiver.notebook.read((db) => db.all('bit'))).toMatchObject([
    { origin: 'pitched', creditedTo: 'Sender' },
  ]);
  expect(await keptText()).toEqual(['Second draft']);
  expect(await inbox(sender)).toMatchObject([{ share: { pitch: 'kept' } }]);

  await rewrite(receiver, keptIds(id).versionId, 'Mine now');
  await rewrite(sender, version.id, 'Third draft');
  expect(await keptText()).toEqual(['Mine now']);
});

it('adds nothing for a pass, and tells the sender', async () => {
  const { sender, receiver, send, settle } = await twoComics();
  const id = foreignId(await send(true));
  await receiver.notebook.write((tx) => answerPitch(tx, id, 'passed'));
  await settle();
  expect(await receiver.notebook.read((db) => db.all('bit'))).toEqual([]);
  expect(await inbox(sender)).toMatchObject([{ share: { pitch: 'passed' } }]);
});

it('keeps what it had when a file is malformed or past its limits', async () => {
  const { receiver, areas, send } = await twoComics();
  const files = areas.get(shareArea(await send(false)));
  const before = await inbox(receiver);
  const offer = JSON.parse(new TextDecoder().decode(files.get('offer.json')));
  const bad = fc.oneof(
    fc.json(),
    fc.string(),
    fc.constant(JSON.stringify({ ...offer, item: { ...offer.item, body: 'x'.repeat(200_001) } })),
    fc.constant(JSON.stringify({ ...offer, format: 2 })),
  );
  for (const text of fc.sample(bad, { seed: 3, numRuns: 40 })) {
    for (const name of ['offer.json', 'comment.x.json'])
      files.set(name, new TextEncoder().encode(text));
    await receiver.sharing.runNow();
    expect(receiver.sharing.getStatus().failure).toBeNull();
  }
  expect(await inbox(receiver)).toEqual(before);
});

it.each([
  ['1,000 entries', 1_001, CLEAN],
  ['4 MB', 21, 'x'.repeat(200_000)],
])('refuses a set past %s, and shares on if one grows past it', async (_limit, length, body) => {
  const { sender, receiver, bit, version, settle, send, rewrite } = await twoComics();
  await rewrite(sender, version.id, body);
  const { id } = await sender.notebook.write((tx) => createSet(tx, { name: 'Marathon' }));
  const source = { itemType: 'set', itemId: id };
  const shareId = await send(false, source);
  await sender.notebook.write((tx) => {
    const entry = () => ({ type: 'bit', id: tx.newId(), bitId: bit.id, versionId: version.id });
    addComment(tx, shareId, 'Sender', 'Too long?');
    return tx.patch('set', [id], { entries: Array.from({ length }, entry) });
  });
  await settle();
  await expect(send(false, source)).rejects.toMatchObject({ limit: 'text' });
  expect(sender.sharing.getStatus()).toMatchObject({ failure: null, waiting: 0 });
  for (const device of [sender, receiver]) {
    expect(await inbox(device)).toMatchObject([
      { share: { item: { entries: [] } }, comments: [{ text: 'Too long?' }] },
    ]);
    const { outgrown } = await device.notebook.read((db) => readThread(db, shareId));
    expect(outgrown).toBe(device === sender);
  }
});

it('refuses a 501st open share with one person, until one is stopped', async () => {
  const { sender, contact, bit, version } = await twoComics();
  const source = { itemType: 'bit', itemId: bit.id, versionId: version.id };
  const item = await sender.notebook.read((db) => readSharedItem(db, source));
  const share = (tx) => createShare(tx, { ...source, item, isPitch: false, contact });
  await sender.notebook.write(async (tx) => {
    const first = await tx.get('share', await share(tx));
    const ids = Array.from({ length: 499 }, (_, index) => `share${index}`);
    for (const id of ids) tx.put('share', { ...first, id });
    const more = Object.fromEntries(ids.map((id) => [id, contact.id]));
    await changeAddressBook(tx, ({ routes }) => ({ routes: { ...routes, ...more } }));
  });
  await expect(sender.notebook.write(share)).rejects.toMatchObject({ limit: 'shares' });
  await sender.notebook.write((tx) => stopSharing(tx, 'share0'));
  await expect(sender.notebook.write(share)).resolves.toEqual(expect.any(String));
});

it('takes no more than 500 comments on a share, and none over 4,000 characters', async () => {
  const { sender, areas, send } = await twoComics();
  const files = areas.get(shareArea(await send(false)));
  for (let index = 0; index < 510; index++) {
    const text = 'a'.repeat(index === 0 ? 4_001 : 4_000);
    const comment = JSON.stringify({ format: 1, authorName: 'Fan', text, at: index });
    files.set(`comment.${index}.json`, new TextEncoder().encode(comment));
  }
  await sender.sharing.runNow();
  const [{ comments }] = await inbox(sender);
  expect(comments.map(({ at }) => at)).toEqual(Array.from({ length: 499 }, (_, at) => at + 1));
});

it('refuses one folder for both the library and shares, in either order', async () => {
  const { sender, send } = await twoComics();
  await send(false);
  await expect(sender.sync.turnOn('folder')).rejects.toThrow(MixedFolderError);
  const other = await testDevice();
  await other.notebook.write((tx) => createBit(tx, {}, { body: CLEAN }));
  await other.sync.turnOn('folder');
  await expect(other.sharing.addFolder()).rejects.toThrow(MixedFolderError);
});
