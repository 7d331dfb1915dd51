import type { Page } from '@playwright/test';
import { byId, expect, expectAccessible, test } from './support';

test.use({ viewport: { width: 1024, height: 768 }, hasTouch: true });

/** A pen and a palm, placed in points from the sheet's corner. */
async function handOn(page: Page) {
  const session = await page.context().newCDPSession(page);
  const sheet = (await byId(page, 'drawing-sheet').boundingBox())!;
  const at = (x: number, y: number) => ({ x: sheet.x + x, y: sheet.y + y });
  return {
    async line(y: number, force: number) {
      const pen = { pointerType: 'pen', button: 'left', clickCount: 1, force } as const;
      const send = (type: 'mousePressed' | 'mouseMoved' | 'mouseReleased', x: number) =>
        session.send('Input.dispatchMouseEvent', { ...pen, ...at(x, y), type });
      await send('mousePressed', 40);
      for (const x of [80, 120, 160, 200, 240]) await send('mouseMoved', x);
      await send('mouseReleased', 240);
    },
    palm: (type: 'touchStart' | 'touchMove' | 'touchEnd', x = 0) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: type === 'touchEnd' ? [] : [{ ...at(x, 400), radiusX: 40, radiusY: 40 }],
      }),
  };
}

test(
  'a pen draws beside the text, and the drawing stays with its version',
  { tag: '@desktop' },
  async ({ page }) => {
    const strokes = byId(page, 'drawing-stroke');
    await page.goto('/');
    await byId(page, 'bit-new').click();
    await byId(page, 'drawing-open').click();
    await expect(byId(page, 'library-search')).toHaveCount(0);
    await expect(byId(page, 'bit-body')).toBeVisible();
    await byId(page, 'drawing-sheet').hover();
    const hand = await handOn(page);

    await hand.palm('touchStart', 200);
    await hand.line(60, 0.1);
    await hand.palm('touchMove', 260);
    await hand.line(160, 1);
    await hand.palm('touchEnd');
    await expect(strokes).toHaveCount(2);
    const thickness = async (index: number) => (await strokes.nth(index).boundingBox())!.height;
    expect(await thickness(1)).toBeGreaterThan(2 * (await thickness(0)));
    await expectAccessible(page);

    await byId(page, 'drawing-eraser').click();
    await hand.line(60, 0.5);
    await expect(strokes).toHaveCount(1);
    await byId(page, 'drawing-undo').click();
    await expect(strokes).toHaveCount(2);

    await byId(page, 'version-new').click();
    await hand.line(260, 0.5);
    await expect(strokes).toHaveCount(3);

    await page.goto('/');
    await byId(page, 'bit-row').click();
    await expect(strokes).toHaveCount(2);
    await byId(page, 'version-option').last().click();
    await expect(strokes).toHaveCount(3);
  },
);
