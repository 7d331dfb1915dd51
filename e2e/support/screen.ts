import { expect, type Locator, type Page } from '@playwright/test';

/** The elements with this test id that a user can see. Other tabs stay mounted, but hidden. */
export function byId(scope: Page | Locator, testId: string): Locator {
  return scope.getByTestId(testId).filter({ visible: true });
}

/** A list recycles its rows, so their order in the page is not their order on the screen. */
function readRows(rows: Locator) {
  return rows.evaluateAll((elements: HTMLElement[]) =>
    elements
      .map((element, index) => ({
        index,
        text: element.innerText,
        top: element.getBoundingClientRect().top,
      }))
      .sort((a, b) => a.top - b.top),
  );
}

/** The text of each row, top to bottom. Wait on it with `expect.poll`. */
export async function rowTexts(scope: Page | Locator, testId: string): Promise<string[]> {
  return (await readRows(byId(scope, testId))).map(({ text }) => text);
}

/** The row at a place on the screen, counted from 0 at the top. */
export async function rowAt(scope: Page | Locator, testId: string, place: number) {
  const rows = byId(scope, testId);
  await expect(rows.nth(place)).toBeVisible();
  return rows.nth((await readRows(rows))[place]!.index);
}

/** Waits until the rows are exactly these, top to bottom, each containing its text. */
export async function expectRows(scope: Page | Locator, testId: string, texts: string[]) {
  await expect
    .poll(() => rowTexts(scope, testId))
    .toEqual(texts.map((text) => expect.stringContaining(text)));
}

/** Saves each text as a bit through the Library's quick capture field. */
export async function capture(page: Page, ...texts: string[]) {
  const field = byId(page, 'capture-input');
  for (const text of texts) {
    await field.fill(text);
    await byId(page, 'capture-save').click();
    await expect(field).toHaveValue('');
  }
}

/** Presses a button that opens the file picker, and picks these files. */
export async function choose(page: Page, testId: string, files: Record<string, Buffer>) {
  const chooser = page.waitForEvent('filechooser');
  await byId(page, testId).click();
  const chosen = Object.entries(files).map(([name, buffer]) => ({
    name,
    buffer,
    mimeType: name.endsWith('.png') ? 'image/png' : 'text/plain',
  }));
  await (await chooser).setFiles(chosen);
}

/** From Settings. */
export async function eraseLibrary(page: Page) {
  await byId(page, 'erase-library').click();
  await byId(page, 'confirm-word').fill('ERASE');
  await byId(page, 'confirm-accept').click();
  await page.getByText('Library erased').first().waitFor();
}
