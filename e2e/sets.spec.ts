import type { Page } from '@playwright/test';
import {
  byId,
  capture,
  expect,
  expectAccessible,
  expectRows,
  mouseDrag,
  test,
  touchDrag,
} from './support';

/** At 150 words a minute, five words take two seconds. */
const bitOf = (title: string, seconds: number) => `${title}\n${'ha '.repeat(seconds * 2.5 - 1)}`;
const BITS = { Airports: 60, Dentist: 90, Landlord: 120 };

const entry = (page: Page, title: string) => byId(page, 'set-entry').filter({ hasText: title });
const pickerRow = (page: Page, title: string) =>
  byId(page, 'picker-row').filter({ hasText: title });
const expectOrder = (page: Page, ...titles: string[]) => expectRows(page, 'set-entry', titles);
const expectTotal = (page: Page, clock: string) =>
  expect(byId(page, 'set-total')).toHaveText(clock);

async function newSet(page: Page) {
  await page.goto('/');
  await capture(page, ...Object.entries(BITS).map(([title, seconds]) => bitOf(title, seconds)));
  await page.getByRole('tab', { name: 'Sets' }).click();
  await byId(page, 'set-new').click();
  await expectTotal(page, '0:00');
}

async function pick(page: Page, isMobile: boolean, titles: string[]) {
  if (isMobile) await byId(page, 'set-add').click();
  for (const title of titles) await pickerRow(page, title).click();
  if (isMobile) await byId(page, 'picker-done').click();
}

test('a long set says so, outlives a reload, is fitted and prints', async ({ page, isMobile }) => {
  await newSet(page);
  await byId(page, 'set-target').fill('4');
  await pick(page, isMobile, Object.keys(BITS));
  await expect(byId(page, 'set-state')).toHaveText('0:30 long');
  await byId(page, 'back').click();
  await expectRows(page, 'set-row', ['4:30 OF 4:00 · 3 BITS']);
  await byId(page, 'set-row').click();

  await page.reload();
  await expectTotal(page, '4:30');
  await expect(byId(page, 'set-state')).toHaveText('0:30 long');
  await expect(entry(page, 'Landlord')).toContainText('Time up');
  await expectAccessible(page);

  await byId(page, 'set-fit').click();
  await byId(page, 'fit-3').click();
  await expectRows(page, 'fit-change', ['Dentist']);
  await byId(page, 'fit-apply').click();
  await expect(byId(page, 'set-state')).toHaveText('On target');
  await expectRows(page, 'bench-entry', ['Dentist']);
  await byId(page, 'toast-action').click();
  await expect(byId(page, 'set-target')).toHaveValue('4:00');

  await byId(page, 'set-menu').click();
  await byId(page, 'set-print-list').click();
  await expect(page.frameLocator('#print-frame').locator('tbody tr')).toHaveText([
    '0:00Airports~1:00',
    '1:00Dentist~1:30',
    '2:30Landlord~2:00',
  ]);
});

for (const [pointer, drag] of Object.entries({ mouse: mouseDrag, finger: touchDrag })) {
  test.describe(`by ${pointer}`, { tag: '@desktop' }, () => {
    test.use({ hasTouch: pointer === 'finger' });

    test('bits are dragged in, reordered, benched and swiped away', async ({ page }) => {
      await newSet(page);
      await drag(pickerRow(page, 'Airports'), byId(page, 'set-entries'));
      await drag(pickerRow(page, 'Dentist'), entry(page, 'Airports'), {
        beforeRelease: () => expectTotal(page, '2:30'),
      });
      await drag(pickerRow(page, 'Landlord'), { dy: 120 });
      await expectOrder(page, 'Dentist', 'Airports');

      await drag(entry(page, 'Dentist'), entry(page, 'Airports'), {
        beforeRelease: () => expect(entry(page, 'Dentist')).toContainText(/^1:00/),
      });
      await expectOrder(page, 'Airports', 'Dentist');
      await drag(entry(page, 'Dentist'), { dy: 12 });
      await drag(entry(page, 'Dentist'), pickerRow(page, 'Landlord'));
      await expectOrder(page, 'Airports', 'Dentist');

      await drag(entry(page, 'Airports'), byId(page, 'set-bench'));
      await expectRows(page, 'bench-entry', ['Airports']);
      await drag(entry(page, 'Dentist'), { dx: -160 }, { holdMs: 0 });
      await expectTotal(page, '0:00');
      await byId(page, 'toast-action').click();
      await expectOrder(page, 'Dentist');
    });
  });
}

test(
  'a finger scrolls a long set; a held row scrolls it too',
  { tag: '@phone' },
  async ({ page }) => {
    await newSet(page);
    const rest = Array<string>(12).fill('Dentist');
    await pick(page, true, ['Airports', ...rest]);
    await byId(page, 'toast').getByLabel('Dismiss').click();
    const list = byId(page, 'set-entries');
    const scrollTop = () => list.evaluate((element) => element.scrollTop);

    await list.evaluate((element) => element.scrollTo(0, 0));
    await touchDrag(byId(page, 'set-entry').nth(4), { dy: -220 }, { holdMs: 0 });
    await expect.poll(scrollTop).toBeGreaterThan(100);
    await expectOrder(page, 'Airports', ...rest);

    const { x, y, height } = (await list.boundingBox())!;
    await touchDrag(
      entry(page, 'Airports'),
      { x: x + 150, y: y + height - 8 },
      { beforeRelease: () => expect(byId(page, 'set-bench')).toBeInViewport({ ratio: 1 }) },
    );
    await expectOrder(page, ...rest, 'Airports');
  },
);

test('a reload keeps the way back, and Back keeps typing', { tag: '@phone' }, async ({ page }) => {
  await newSet(page);
  await pick(page, true, ['Airports']);
  await byId(page, 'set-menu').click();
  await byId(page, 'set-rename').click();
  await byId(page, 'prompt-input').fill('Tight five');
  await page.goBack();
  await byId(page, 'confirm-cancel').click();
  await byId(page, 'prompt-save').click();

  await entry(page, 'Airports').click();
  await byId(page, 'entry-edit').click();
  await expect(page).toHaveURL(/\/bits\//);
  await page.reload();
  await expect(byId(page, 'bit-body')).toContainText('Airports');
  await byId(page, 'back').click();
  await expectOrder(page, 'Airports');
  await byId(page, 'back').click();
  await expectRows(page, 'set-row', ['Tight five']);
});

test('a set is built with the keyboard alone', { tag: '@desktop' }, async ({ page }) => {
  await newSet(page);
  async function tabTo(target: ReturnType<typeof byId>, key = 'Tab') {
    const focused = () => target.evaluate((element) => element.contains(document.activeElement));
    for (let presses = 0; presses < 40 && !(await focused()); presses++) {
      await page.keyboard.press(key);
    }
    expect(await focused()).toBe(true);
  }

  await tabTo(byId(page, 'set-target'));
  await page.keyboard.type('7\n');
  for (const title of ['Landlord', 'Dentist', 'Airports']) {
    await tabTo(pickerRow(page, title));
    await page.keyboard.press('Enter');
  }
  await expect(byId(page, 'set-state')).toHaveText('2:30 to fill');

  await tabTo(entry(page, 'Landlord'));
  await page.keyboard.press('Alt+ArrowDown');
  await page.keyboard.press('Alt+ArrowDown');
  await expectOrder(page, 'Dentist', 'Airports', 'Landlord');
  await expect(page.getByText(/^Landlord is now 3 of 3\. 4:30 of 7:00/)).toBeAttached();
  await page.keyboard.press('Delete');
  await expectOrder(page, 'Dentist', 'Airports');
  await page.keyboard.press('Alt+ArrowUp');
  await expectOrder(page, 'Airports', 'Dentist');
  await page.keyboard.press('Control+z');
  await page.keyboard.press('Control+z');
  await expectOrder(page, 'Dentist', 'Airports', 'Landlord');
});
