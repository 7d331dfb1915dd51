/** Runs in the page, so it can use nothing outside itself. It looks at the topmost sheet, if any. */
export function layoutFaults(): string[] {
  const TARGET_PX = 44;
  const SLACK_PX = 1.5;
  /** A list lower than this cannot show one row. */
  const SCROLLER_MIN_PX = 88;
  const ROLES = 'button link checkbox radio switch tab slider textbox'.split(' ');
  const CONTROLS = `button, input, textarea, ${ROLES.map((role) => `[role=${role}]`).join()}`;
  /** A row may shorten the user's own words, since what it opens shows them whole. */
  const SUMMARIES = '[data-testid$=-row], [data-testid$=-entry], [data-testid=live-set-list]';
  /** What stands over something else on purpose. */
  const RAISED = '[data-testid=toast], [data-testid=set-row-menu], [role=slider]';

  const scope = [...document.querySelectorAll('dialog[open]')].at(-1) ?? document.body;
  const faults = new Set<string>();
  const report = (fault: string, element: Element) => {
    const name = element.getAttribute('aria-label') ?? element.textContent.slice(0, 40);
    const id = element.closest('[data-testid]')?.getAttribute('data-testid');
    faults.add(`${fault}: "${name}" in ${id}`);
  };
  const isShown = (element: Element) =>
    element.checkVisibility({ visibilityProperty: true, opacityProperty: true }) &&
    !element.closest('[aria-hidden=true], [data-testid=announcements]');
  const shown = (selector: string) => [...scope.querySelectorAll(selector)].filter(isShown);

  /** What its ancestors leave of a box. Reports any part that no scrolling brings into view. */
  function visiblePart(box: DOMRect, owner: Element) {
    let { left, right, top, bottom } = box;
    const scrolls = { x: false, y: false };
    for (let at: Element | null = owner; at; at = at.parentElement) {
      const style = getComputedStyle(at);
      if (style.overflow === 'visible') continue;
      const frame = at.getBoundingClientRect();
      const shortens = style.textOverflow === 'ellipsis' || style.webkitLineClamp !== 'none';
      scrolls.x ||= /auto|scroll/.test(style.overflowX);
      scrolls.y ||= /auto|scroll/.test(style.overflowY);
      const lostX = Math.max(frame.left - left, right - frame.right) > SLACK_PX;
      const lostY = Math.max(frame.top - top, bottom - frame.bottom) > SLACK_PX;
      const lost = (lostX && !scrolls.x) || (lostY && !scrolls.y);
      if (lost && !(shortens && at.closest(SUMMARIES))) report('cut off', owner);
      [left, right] = [Math.max(left, frame.left), Math.min(right, frame.right)];
      [top, bottom] = [Math.max(top, frame.top), Math.min(bottom, frame.bottom)];
    }
    return { left, right, top, bottom, owner };
  }

  const boxes: ReturnType<typeof visiblePart>[] = [];
  for (const control of shown(CONTROLS)) {
    const box = control.getBoundingClientRect();
    if (Math.round(Math.min(box.width, box.height)) < TARGET_PX) {
      report(`target of ${Math.round(box.width)} x ${Math.round(box.height)}`, control);
    }
    boxes.push(visiblePart(box, control));
  }

  const texts = document.createTreeWalker(scope, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const { currentNode: node } = texts;
    const owner = node.parentElement!;
    if (!isShown(owner) || owner.matches('textarea')) continue;
    for (const { index, 0: word } of node.textContent!.matchAll(/[\p{L}\d:]+/gu)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const parts = [...range.getClientRects()];
      if (new Set(parts.map(({ top }) => top)).size > 1) report(`"${word}" is split`, owner);
      // A font's box is higher than its letters, and than a tight line.
      for (const { x, y, width, height } of parts) {
        boxes.push(visiblePart(new DOMRect(x, y + height * 0.2, width, height * 0.6), owner));
      }
    }
  }

  boxes.forEach((a, index) => {
    for (const b of boxes.slice(index + 1)) {
      const across = Math.min(a.right, b.right) - Math.max(a.left, b.left);
      const down = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
      if (across <= SLACK_PX || down <= SLACK_PX) continue;
      if (a.owner.contains(b.owner) || b.owner.contains(a.owner)) continue;
      if (a.owner.closest(RAISED) !== b.owner.closest(RAISED)) continue;
      report(`overlaps "${b.owner.ariaLabel ?? b.owner.textContent.slice(0, 20)}"`, a.owner);
    }
  });

  for (const element of shown('div')) {
    const { clientHeight, scrollHeight } = element;
    const scrolls = /auto|scroll/.test(getComputedStyle(element).overflowY);
    if (scrolls && clientHeight < Math.min(SCROLLER_MIN_PX, scrollHeight - SLACK_PX)) {
      report(`only ${clientHeight} high`, element);
    }
    if (element.tabIndex === 0 && !element.role && !scrolls) report('no role', element);
  }
  return [...faults];
}
