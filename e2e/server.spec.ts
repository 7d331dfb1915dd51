import { expect, test } from './support';

test.describe('the server', { tag: '@desktop' }, () => {
  test('gives the page, never a stale one, for each route of the app', async ({ request }) => {
    for (const route of ['/', '/sets/abc', '/capture?text=Dear%20sir.txt']) {
      const response = await request.get(route);
      expect(await response.text()).toContain('<title>Comedy Set Notebook</title>');
      expect(response.headers()['cache-control']).toBe('no-cache');
    }
  });

  test('does not answer a missing script with the page', async ({ request }) => {
    expect((await request.get('/_expo/static/js/web/gone.js')).status()).toBe(404);
  });

  test('lets the browser compile the database engine as it arrives, and keep it', async ({
    page,
  }) => {
    const engine = page.waitForResponse(/\.wasm$/);
    await page.goto('/');
    expect((await engine).headers()).toMatchObject({
      'content-type': 'application/wasm',
      'cache-control': expect.stringContaining('immutable'),
    });
  });
});

test(
  'the guards notice an uncaught error and another origin',
  { tag: '@desktop' },
  async ({ page, faults, baseURL }) => {
    // The same server under another name is another origin.
    const elsewhere = `${baseURL.replace('localhost', '127.0.0.1')}/icon.svg`;
    await page.goto('/');
    await page.evaluate(async (address) => {
      await fetch(address, { mode: 'no-cors' });
      reportError(new Error('Dropped the mic'));
    }, elsewhere);
    await expect
      .poll(() => faults)
      .toEqual([expect.stringContaining(elsewhere), expect.stringContaining('Dropped the mic')]);
    faults.length = 0;
  },
);
