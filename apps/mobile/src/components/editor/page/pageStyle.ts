/** Fills its parent and scrolls itself, so that the caret can be kept above the keyboard. */
export const PAGE_CSS = `
.bit-page { position: absolute; inset: 0; overflow-y: auto; overscroll-behavior: contain;
  color-scheme: var(--scheme); -webkit-text-size-adjust: 100%; contain: strict; }
.bit-page .ProseMirror { box-sizing: border-box; min-height: 100%; outline: none;
  padding: 16px max(18px, calc(100% - 720px)) 56px 18px;
  font: var(--size)/1.5 var(--font); color: var(--text); caret-color: var(--accent);
  white-space: pre-wrap; overflow-wrap: break-word; font-variant-ligatures: none;
  -webkit-user-select: text; user-select: text; }
.bit-page p { margin: 0; unicode-bidi: plaintext; }
.bit-page .empty::before { content: attr(aria-placeholder); float: inline-start; height: 0;
  color: var(--quiet); pointer-events: none; }
.bit-page .direction { color: var(--quiet); font-style: italic; font-size: 0.88em; }
.bit-page mark { color: inherit; background: var(--highlight); border-radius: 3px;
  border-bottom: 2px dotted var(--accent); }
.bit-page [data-gap]::before { content: '\\2026'; padding: 0 0.25em; color: var(--accent); }
.bit-page .hit { color: var(--onHit); background: var(--hit); border-radius: 3px;
  outline: 1px solid var(--accent); }
.bit-page img.ProseMirror-separator { display: inline; width: 0; height: 0; border: 0; margin: 0; }
`;
