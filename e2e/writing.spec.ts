import type { Page } from '@playwright/test';
import { byId, capture, expect, expectAccessible, expectRows, rowAt, test } from './support';

const body = (page: Page) => byId(page, 'bit-body');
const lines = (page: Page) => body(page).locator('p');

async function startBit(page: Page) {
  await byId(page, 'bit-new').first().click();
  await expect(body(page)).toBeFocused();
}

/** Selects the first place where the words stand, as a drag across them would. */
async function select(page: Page, words: string) {
  await body(page).focus();
  await body(page).evaluate(async (element, wanted) => {
    const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    const nodes: Node[] = [];
    while (walker.nextNode()) nodes.push(walker.currentNode);
    const point = (offset: number): [Node, number] => {
      for (const node of nodes) {
        if (offset <= node.textContent!.length) return [node, offset];
        offset -= node.textContent!.length;
      }
      throw new Error(`"${wanted}" is not in the text`);
    };
    const start = element.textContent!.indexOf(wanted);
    const changed = new Promise((resolve) => document.addEventListener('selectionchange', resolve));
    getSelection()!.setBaseAndExtent(...point(start), ...point(start + wanted.length));
    await changed;
  }, words);
}

async function paste(page: Page, data: Record<string, string>) {
  await body(page).evaluate((element, entries) => {
    const clipboardData = new DataTransfer();
    for (const [type, text] of entries) clipboardData.setData(type, text);
    element.dispatchEvent(
      new ClipboardEvent('paste', { clipboardData, bubbles: true, cancelable: true }),
    );
  }, Object.entries(data));
}

async function closeSheet(page: Page) {
  await byId(page, 'sheet-close').click();
  await expect(byId(page, 'sheet-close')).toHaveCount(0);
}

test('the Library shows the active version, and switching back restores the first', async ({
  page,
}) => {
  await page.goto('/');
  await capture(page, 'My landlord says the damp is a water feature.');
  await (await rowAt(page, 'bit-row', 0)).click();
  await expect(byId(page, 'bit-figures')).toContainText('9 words');
  await byId(page, 'version-new').click();
  await body(page).fill('The damp pays no rent.\n\nIt has the big room.');
  await expect(lines(page)).toHaveText(['The damp pays no rent.', '', 'It has the big room.']);
  await byId(page, 'bit-length').fill('1:30');
  await byId(page, 'version-activate').click();
  await expect(byId(page, 'bit-figures')).toContainText('1:30 set');
  await expectAccessible(page);

  await byId(page, 'version-menu').click();
  await byId(page, 'version-compare').click();
  await expect(byId(page, 'compare-removed').first()).toContainText('landlord');
  await expect(byId(page, 'compare-to-length')).toContainText('1:30');
  await closeSheet(page);

  await page.goto('/');
  await expectRows(page, 'bit-row', ['The damp pays no rent.']);
  await (await rowAt(page, 'bit-row', 0)).click();
  await byId(page, 'version-option').first().click();
  await expect(body(page)).toHaveText('My landlord says the damp is a water feature.');
  await byId(page, 'version-activate').click();
  await page.goto('/');
  await expectRows(page, 'bit-row', ['My landlord']);
});

test('alternates follow the text, and outlive its deletion', async ({ page }) => {
  await page.goto('/');
  await startBit(page);
  await page.keyboard.insertText('I run like a fridge on stairs [mime it]');
  await expect(byId(page, 'bit-figures')).toContainText('7 words');
  await select(page, 'a fridge ');
  await byId(page, 'alternates-open').click();
  await byId(page, 'alternate-add').click();
  await expect(byId(page, 'alternate-text').nth(1)).toBeFocused();
  await page.keyboard.type('a piano');
  await byId(page, 'alternate-choose').nth(1).click();
  await expect(byId(page, 'alternate-record')).toHaveText(['No ratings', 'No ratings']);
  await expectAccessible(page);
  await closeSheet(page);
  const phrase = body(page).locator('mark');
  await expect(phrase).toHaveText('a piano');

  await select(page, 'pia');
  await page.keyboard.type('grand pia');
  await select(page, 'piano on');
  await byId(page, 'alternates-open').click();
  await expect(page.getByText('overlaps a phrase').first()).toBeVisible();
  await select(page, 'like a grand piano ');
  await page.keyboard.press('Backspace');
  await expect(phrase).toHaveCount(0);
  await page.keyboard.press('ControlOrMeta+z');
  await expect(phrase).toHaveText('a grand piano');

  await page.reload();
  await select(page, 'grand');
  await byId(page, 'alternates-open').click();
  await expect(byId(page, 'alternate-text').nth(1)).toHaveValue('a grand piano');
  await byId(page, 'alternate-text').first().fill('');
  await byId(page, 'alternate-choose').first().click();
  await closeSheet(page);
  await expect(byId(page, 'bit-figures')).toContainText('5 words');

  await page.goto('/');
  await byId(page, 'library-search').fill('piano');
  await expectRows(page, 'bit-row', ['grand piano']);
  await (await rowAt(page, 'bit-row', 0)).click();
  await expect(byId(page, 'alternate-text').nth(1)).toHaveValue('a grand piano');
});

test(
  'a paste keeps styles and line breaks, and nothing else',
  { tag: '@desktop' },
  async ({ page }) => {
    await page.goto('/');
    await startBit(page);
    await paste(page, {
      'text/html':
        '<h1 style="color:red">One <b>bold</b></h1><script>throw 1</script><img src="http://example.invalid/a.png">' +
        '<div><i>two</i><br>\n<a href="/x">three</a><br></div><div><br></div>' +
        '<table><tr><td>in</td><td>cells</td></tr></table><ul><li><u>four</u></li></ul>',
    });
    await page.keyboard.press('Enter');
    await byId(page, 'format-underline').click();
    await paste(page, { 'text/plain': 'five\r\n\r\n' });
    await page.keyboard.type('<script>f**k** ');
    await page.keyboard.press('ControlOrMeta+b');
    await page.keyboard.type('loud');
    await paste(page, { 'text/plain': 'ha '.repeat(70_000) });
    await expect(page.getByText('Use Import').first()).toBeVisible();

    await page.reload();
    await expect(lines(page)).toHaveText([
      ...['One bold', 'two', 'three', '', 'in cells', 'four', 'five', '', '<script>f**k** loud'],
    ]);
    await expect(body(page).locator('strong')).toHaveText(['bold', 'loud']);
    await expect(body(page).locator('em')).toHaveText(['two']);
    await expect(body(page).locator('u')).toHaveText(['four']);
    await expect(body(page).locator('a, img, h1, li, script, [style]')).toHaveCount(0);
  },
);

test(
  'typing replaces a text that begins with an empty alternate',
  { tag: '@desktop' },
  async ({ page }) => {
    await page.goto('/');
    await startBit(page);
    await page.keyboard.insertText('Anyway, my dentist hums');
    await select(page, 'Anyway');
    await byId(page, 'alternates-open').click();
    await byId(page, 'alternate-text').fill('');
    await closeSheet(page);
    await expect(body(page)).toHaveText(', my dentist hums');
    await body(page).fill('My barber whistles');
    await expect(body(page)).toHaveText('My barber whistles');
    await page.keyboard.press('ControlOrMeta+z');
    await expect(body(page).locator('[data-gap]')).toHaveCount(1);
    await page.keyboard.press('ControlOrMeta+a');
    await page.keyboard.insertText('My vet sings');
    await expect(body(page)).toHaveText('My vet sings');
  },
);

test('no way of leaving loses a line', async ({ context }) => {
  let page = await context.newPage();
  await page.goto('/');
  await startBit(page);
  await byId(page, 'back').click();
  await capture(page, 'Another bit');
  await expectRows(page, 'bit-row', ['Another bit']);

  await startBit(page);
  await page.reload();
  await expect(body(page)).toBeFocused();
  await page.keyboard.type('Reload.');
  await byId(page, 'bit-length').fill('1:30');
  await page.reload();
  await expect(body(page)).toHaveText('Reload.');
  await expect(byId(page, 'bit-length')).toHaveValue('1:30');
  const address = page.url();
  async function typeAtEnd(text: string) {
    await body(page).press('ControlOrMeta+End');
    await page.keyboard.type(text);
  }

  await typeAtEnd(' Back.');
  await byId(page, 'back').click();
  await expectRows(page, 'bit-row', ['Reload. Back.', 'Another bit']);
  await (await rowAt(page, 'bit-row', 0)).click();

  await typeAtEnd(' Version.');
  await byId(page, 'version-new').click();
  await typeAtEnd(' Only B.');
  await byId(page, 'version-option').first().click();
  await expect(body(page)).toHaveText('Reload. Back. Version.');

  await byId(page, 'bit-title').fill('Exits');
  await typeAtEnd(' Close.');
  await page.close();
  page = await context.newPage();
  await page.goto(address);
  await expect(body(page)).toHaveText('Reload. Back. Version. Close.');
  await expect(byId(page, 'bit-title')).toHaveValue('Exits');
  await expect(byId(page, 'version-option')).toHaveCount(2);
  await byId(page, 'version-option').last().click();
  await expect(body(page)).toHaveText('Reload. Back. Version. Only B.');
});

test('switching bit or hiding the app saves at once', { tag: '@desktop' }, async ({ page }) => {
  await page.goto('/');
  await capture(page, 'First', 'Second');
  await expectRows(page, 'bit-row', ['Second', 'First']);
  await (await rowAt(page, 'bit-row', 0)).click();
  await body(page).pressSequentially(' thoughts');
  await byId(page, 'bit-row').filter({ hasText: 'First' }).click();
  await expect(body(page)).toHaveText('First');
  await expectRows(page, 'bit-row', ['Second thoughts', 'First']);

  // A hidden page's timers may never run again.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  await body(page).pressSequentially(' class');
  const drafts = () => page.evaluate(() => Object.keys(localStorage).join());
  expect(await drafts()).toContain('draft:bit/');
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect.poll(drafts).not.toContain('draft:bit/');
  await page.clock.resume();
  await page.reload();
  await expect(body(page)).toHaveText('First class');
});

test(
  'a browser killed in mid-typing keeps all but the last moment',
  { tag: '@phone' },
  async ({ profile }) => {
    const page = await profile.open('/');
    await startBit(page);
    const address = new URL(page.url()).pathname;
    const early = 'The first rule of my diet is that it starts on Monday. ';
    // Ten keys stand for half a second, and there is never a pause to save in.
    const late = 'It is Tues';
    await page.keyboard.type(early + late, { delay: 50 });
    await profile.kill();

    const reopened = await profile.open(address);
    await expect(body(reopened)).toContainText(early.trim());
    expect(early + late).toContain(await body(reopened).textContent());
    await expect(byId(reopened, 'version-option')).toHaveCount(1);
  },
);

test(
  'a refused save is shown and retried, and search finds the line',
  { tag: '@desktop' },
  async ({ page, baseURL }) => {
    await page.goto('/');
    await startBit(page);
    const devtools = await page.context().newCDPSession(page);
    const { origin } = new URL(baseURL!);
    await devtools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1 });
    await paste(page, {
      'text/plain': `Rant\n${'And another thing. '.repeat(5_000)}\nZebra crossing`,
    });
    await expect(byId(page, 'save-failure')).toContainText('Not saved yet');
    await expect(lines(page).last()).toHaveText('Zebra crossing');
    await devtools.send('Storage.overrideQuotaForOrigin', { origin });
    await expect(byId(page, 'save-failure')).toHaveCount(0);

    await page.goto('/');
    await byId(page, 'library-search').fill('zebra');
    await byId(page, 'bit-row').filter({ hasText: 'Zebra' }).click();
    await expect(body(page).locator('.hit')).toHaveText('Zebra');
    await expect(body(page).locator('.hit')).toBeInViewport();
  },
);
