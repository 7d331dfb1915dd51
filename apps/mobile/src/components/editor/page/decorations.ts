import { STAGE_DIRECTION } from '@notebook/domain/text/words';
import type { Node } from '@tiptap/pm/model';
import { Plugin, PluginKey, type Transaction } from '@tiptap/pm/state';
import { Decoration, DecorationSet } from '@tiptap/pm/view';

function directionsIn(doc: Node, from: number, to: number): Decoration[] {
  const found: Decoration[] = [];
  doc.nodesBetween(from, to, (line, position) => {
    // A space for each gap keeps offsets equal to positions.
    const text = line.textBetween(0, line.content.size, '', ' ');
    for (const match of text.matchAll(STAGE_DIRECTION)) {
      const start = position + 1 + match.index;
      found.push(Decoration.inline(start, start + match[0].length, { class: 'direction' }));
    }
    return false;
  });
  return found;
}

/** Shows [stage directions] quietly. Only the lines that changed are read again. */
export const directionsPlugin = () =>
  new Plugin<DecorationSet>({
    state: {
      init: (_config, { doc }) => DecorationSet.create(doc, directionsIn(doc, 0, doc.content.size)),
      apply(tr, before) {
        const { doc } = tr;
        const mapped = before.map(tr.mapping, doc);
        const changed = tr.changedRange();
        if (!changed) return mapped;
        const from = doc.resolve(changed.from).start();
        const to = doc.resolve(changed.to).end();
        return mapped.remove(mapped.find(from, to)).add(doc, directionsIn(doc, from, to));
      },
    },
    props: {
      decorations(state) {
        return this.getState(state);
      },
    },
  });

const hitsKey = new PluginKey<DecorationSet>('hits');

export const highlightHits = (tr: Transaction, hits: { from: number; to: number }[]) =>
  tr.setMeta(
    hitsKey,
    DecorationSet.create(
      tr.doc,
      hits.map(({ from, to }) => Decoration.inline(from, to, { class: 'hit' })),
    ),
  );

/** Lights what was searched for, until the first edit. */
export const hitsPlugin = () =>
  new Plugin<DecorationSet>({
    key: hitsKey,
    state: {
      init: () => DecorationSet.empty,
      apply: (tr, hits) => tr.getMeta(hitsKey) ?? (tr.docChanged ? DecorationSet.empty : hits),
    },
    props: { decorations: (state) => hitsKey.getState(state) },
  });
