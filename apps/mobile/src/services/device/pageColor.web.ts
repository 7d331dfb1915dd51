import type * as native from './pageColor';

const SHOWS_OWN_FOCUS = 'input, textarea, [contenteditable], dialog';
/** A pressable's surface would cover its outline, so its ring is drawn on top instead. */
const PRESSABLES =
  'button, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]';

const rules = document.head.appendChild(document.createElement('style'));

/** Also themes what the browser draws itself: focus rings, carets, selections and scroll bars. */
export const paintPage: typeof native.paintPage = ({ scheme, colors, accent }) => {
  rules.textContent = `
    html { background: ${colors.page}; color-scheme: ${scheme}; caret-color: ${accent.text};
      scrollbar-color: ${colors.outline} transparent; -webkit-font-smoothing: antialiased }
    * { scrollbar-width: thin }
    ::selection { background: ${accent.line} }
    ::backdrop { background: none }
    :focus-visible { outline: 2px solid ${colors.text}; outline-offset: -2px }
    :is(${SHOWS_OWN_FOCUS}):focus-visible { outline: none }
    :is(${PRESSABLES}):focus-visible::after { content: ''; position: absolute; inset: 0;
      border: 2px solid ${colors.text}; border-radius: inherit; pointer-events: none }`;
  for (const meta of document.querySelectorAll('meta[name=theme-color]')) {
    meta.setAttribute('content', colors.page);
  }
};
