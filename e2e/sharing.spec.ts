import { byId, capture, expect, expectAccessible, expectRows, test } from './support';
import { carryCloudFiles, lendCloudFolder } from './support/cloudFolder';

const JOKE = 'My <b>bank</b> says my call matters.';

test(
  'a pitch is kept, and a comment comes back',
  { tag: '@phone' },
  async ({ page: sender, profile }) => {
    await sender.goto('/');
    await lendCloudFolder(sender);
    await capture(sender, JOKE);
    await byId(sender, 'bit-row').click();
    await byId(sender, 'bit-menu').click();
    await byId(sender, 'bit-pitch').click();
    await expect(byId(sender, 'shared-item')).toContainText(JOKE);
    await byId(sender, 'share-own-name').fill('Sender');
    await byId(sender, 'share-add-folder').click();
    await expect(byId(sender, 'share-contact')).toBeChecked();
    await expectAccessible(sender);
    await byId(sender, 'share-send').click();
    await expect(byId(sender, 'share-state')).toHaveText('Pitched to Cloud drive');

    const receiver = await profile.open('/inbox');
    await carryCloudFiles(sender, receiver);
    await lendCloudFolder(receiver);
    await byId(receiver, 'inbox-people').click();
    await byId(receiver, 'share-add-folder').click();
    await expect(byId(receiver, 'inbox-row')).toContainText('Pitch from Sender');
    await expectAccessible(receiver);
    await byId(receiver, 'pitch-keep').click();
    await expect(byId(receiver, 'inbox-row')).toContainText('Kept, from Sender');
    await expect(receiver).toHaveTitle('Inbox · Comedy Set Notebook');

    await receiver.goto(new URL(sender.url()).pathname);
    await byId(receiver, 'share-own-name').fill('Receiver');
    await byId(receiver, 'comment-input').fill('Lose the first word.');
    await byId(receiver, 'comment-send').click();
    await expect(byId(receiver, 'comment')).toContainText('You · Today');
    await expectAccessible(receiver);

    await carryCloudFiles(receiver, sender);
    await sender.goto('/inbox');
    await expect(byId(sender, 'inbox-row')).toContainText(/2 unread.*kept it.*Lose the first/is);
    await receiver.goto('/');
    await expectRows(receiver, 'bit-row', [JOKE]);
  },
);
