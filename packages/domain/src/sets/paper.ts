import { openingLine } from '../text/openingLine';
import { clockText } from '../time/clockText';
import type { Length } from '../time/length';
import { styledRuns, type RunStyle, type StyledText } from '../writing/styledRuns';

export interface PaperEntry extends Length {
  label: string;
  title: string;
  startSec: number;
  /** Already worded: the version's name, "Opener" and the like. */
  note: string;
  /** The body holds the active alternates. Null for an entry that is not a bit. */
  writing: StyledText | null;
}

export interface Paper {
  name: string;
  language: string;
  entries: PaperEntry[];
  /** Already worded, such as "Total 4:30 · Target 5:00". */
  summary: string;
  columns: { start: string; entry: string; length: string };
}

export const lengthText = ({ seconds, estimated }: Length) =>
  `${estimated ? '~' : ''}${clockText(seconds)}`;

const escaped = (text: string) => text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

export const PAGE_MARGIN_PT = 42;
/** Rows of this height in all, with the headings, fit on Letter, which is shorter than A4. */
const LIST_HEIGHT_PT = 600;
const ROWS_PER_PAGE = 20;
const ROW_MAX_PT = 64;
/** Between the two columns of times on A4, which is narrower than Letter. */
const LABEL_WIDTH_PT = 360;
/** A label that does not fit at this size is cut: any smaller cannot be read from the stool. */
const LABEL_MIN_PT = 16;
const LABEL_LEADING = 1.15;

const page = (paper: Paper, style: string, content: string) => `<!DOCTYPE html>
<html lang="${escaped(paper.language)}"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${escaped(paper.name)}</title>
<style>
@page { margin: ${PAGE_MARGIN_PT}pt }
* { box-sizing: border-box; margin: 0; padding: 0 }
body { color: #000; font: 13pt/1.5 Georgia, serif; overflow-wrap: anywhere }
h1 { font-size: 24pt; line-height: 32pt }
header { padding-bottom: 6pt; border-bottom: 2pt solid }
header p, .time { font-family: Menlo, Consolas, monospace; white-space: nowrap }
header p { font-weight: bold }
${style}
</style></head><body>
<header><h1 dir="auto">${escaped(paper.name)}</h1><p>${escaped(paper.summary)}</p></header>
${content}
</body></html>`;

/** A guess on the wide side, since a page that runs no script cannot measure its text. */
const widthInEms = (text: string) =>
  [...text].reduce((ems, it) => ems + (it > '\u2e80' ? 1.05 : /\p{Lu}/u.test(it) ? 0.78 : 0.56), 0);

/** A long label is set smaller, and on two lines where its row has room, before it is cut. */
function labelStyle(label: string, rowPt: number): string {
  const fullPt = Math.min(30, rowPt * 0.3 + 12);
  const oneLinePt = LABEL_WIDTH_PT / widthInEms(label);
  const twoLinesPt = (rowPt - 3) / (2 * LABEL_LEADING);
  const wraps = twoLinesPt >= Math.max(oneLinePt, LABEL_MIN_PT);
  // Lines break between words, so two hold less than twice as much as one.
  const fittingPt = wraps ? Math.min(twoLinesPt, oneLinePt * 1.8) : oneLinePt;
  const sizePt = Math.floor(Math.max(LABEL_MIN_PT, Math.min(fullPt, fittingPt)));
  return `font-size: ${sizePt}pt; -webkit-line-clamp: ${wraps ? 2 : 1}`;
}

/** To be read from a stool: one row an entry, as large as the page allows. */
export function setListPage(paper: Paper): string {
  const rowPt = Math.min(
    ROW_MAX_PT,
    LIST_HEIGHT_PT / Math.min(paper.entries.length, ROWS_PER_PAGE),
  );
  const style = `
table { width: 100%; border-collapse: collapse; table-layout: fixed }
th { font: bold 9pt/20pt sans-serif; text-align: start; text-transform: uppercase }
tr { break-inside: avoid }
td { height: ${Math.floor(rowPt)}pt; border-top: 0.5pt solid #999; line-height: ${LABEL_LEADING} }
h1 { overflow: hidden; text-overflow: ellipsis; white-space: nowrap }
.entry { display: -webkit-box; -webkit-box-orient: vertical; overflow: hidden; font-weight: bold }
td.time { font-size: 15pt }
th:first-child, th:last-child { width: 72pt }
th:last-child, td:last-child { text-align: end }`;
  const { start, entry, length } = paper.columns;
  const headings = [start, entry, length].map((text) => `<th>${escaped(text)}</th>`);
  const rows = paper.entries.map(
    (row) =>
      `<tr><td class="time">${clockText(row.startSec)}</td>` +
      `<td><div class="entry" style="${labelStyle(row.label, rowPt)}">` +
      `<bdi>${escaped(row.label)}</bdi></div></td>` +
      `<td class="time">${lengthText(row)}</td></tr>`,
  );
  return page(
    paper,
    style,
    `<table><thead><tr>${headings.join('')}</tr></thead><tbody>${rows.join('\n')}</tbody></table>`,
  );
}

const TAGS: Record<RunStyle, string> = {
  bold: 'b',
  italic: 'i',
  underline: 'u',
  direction: 'small',
};

const writingHtml = (writing: StyledText) =>
  styledRuns(writing)
    .map(({ text, styles }) =>
      styles.reduce((html, style) => `<${TAGS[style]}>${html}</${TAGS[style]}>`, escaped(text)),
    )
    .join('');

/** Every word of the set, each entry in its own version. */
export function scriptPage(paper: Paper): string {
  const { start, length } = paper.columns;
  const style = `
@page { @bottom-right { content: counter(page) ' / ' counter(pages); font: 10pt Georgia, serif } }
section { margin-top: 14pt }
section + section { padding-top: 10pt; border-top: 0.5pt solid #999 }
.heading { break-inside: avoid; break-after: avoid; margin-bottom: 4pt }
h2 { font-size: 16pt; line-height: 1.3 }
.time { font-size: 10pt; color: #444; white-space: normal }
.words { white-space: pre-wrap; unicode-bidi: plaintext }
small { font-size: inherit; font-style: italic; color: #555 }`;
  const sections = paper.entries.map((entry) => {
    const figures = [
      `${start} ${clockText(entry.startSec)}`,
      `${length} ${lengthText(entry)}`,
      entry.note,
    ].filter(Boolean);
    // An untitled bit goes by its opening line, which is about to be printed anyway.
    const untitled = entry.writing !== null && openingLine(entry.writing.body) === entry.title;
    const heading = untitled ? '' : `<h2 dir="auto">${escaped(entry.title)}</h2>`;
    return (
      `<section><div class="heading"><p class="time">${escaped(figures.join(' · '))}</p>` +
      `${heading}</div>` +
      `${entry.writing ? `<p class="words">${writingHtml(entry.writing)}</p>` : ''}</section>`
    );
  });
  return page(paper, style, sections.join('\n'));
}

const lineOf = (entry: PaperEntry, name: string) =>
  `${clockText(entry.startSec)}  ${name} (${lengthText(entry)})`;

export function setListText({ name, summary, entries }: Paper): string {
  return [name, summary, '', ...entries.map((entry) => lineOf(entry, entry.label))].join('\n');
}

export function scriptText({ name, summary, entries }: Paper): string {
  const sections = entries.map((entry) =>
    [lineOf(entry, entry.title), entry.writing?.body].filter(Boolean).join('\n'),
  );
  return [`${name}\n${summary}`, ...sections].join('\n\n');
}
