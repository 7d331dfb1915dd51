/** Makes an element a place that screen readers read from and nobody sees. */
export function makeLiveRegion(element: HTMLElement | null): void {
  if (!element) return;
  element.setAttribute('aria-live', 'polite');
  element.dataset.testid = 'announcements';
  element.style.cssText =
    'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';
}

/** The page behind a dialog is inert, so the topmost dialog's region is the one that is heard. */
export function audibleRegion(): Element | undefined {
  return [...document.querySelectorAll('[data-testid=announcements]')].at(-1);
}
