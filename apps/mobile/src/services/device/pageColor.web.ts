import type * as native from './pageColor';

const rules = document.head.appendChild(document.createElement('style'));

/** Also themes what the browser draws itself: focus rings, carets, selections and scroll bars. */
export const paintPage: typeof native.paintPage = ({ scheme, colors, accent }) => {
  rules.textContent = `
    html { background: ${colors.page}; color-scheme: ${scheme}; caret-color: ${accent.text};
      scrollbar-color: ${colors.outline} transparent; -webkit-font-smoothing: antialiased }
    * { scrollbar-width: thin }
    ::selection { background: ${accent.line} }
    ::backdrop { background: none }
    :focus-visible { outline: 2px solid ${colors.text}; outline-offset: -2px }`;
  for (const meta of document.querySelectorAll('meta[name=theme-color]')) {
    meta.setAttribute('content', colors.page);
  }
};
