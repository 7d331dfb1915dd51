import { Mark, Node } from '@tiptap/core';
import { Bold } from '@tiptap/extension-bold';
import { Document } from '@tiptap/extension-document';
import { Italic } from '@tiptap/extension-italic';
import { Paragraph } from '@tiptap/extension-paragraph';
import { Text } from '@tiptap/extension-text';
import { Underline } from '@tiptap/extension-underline';

/** The mark on a phrase that has alternates. It carries the span's id. */
export const PHRASE = 'phrase';
/** Stands for an empty alternate, since a mark needs something to sit on. It is no text. */
export const GAP = 'gap';

/** The spans are an attribute of the document, so that undo covers their alternates too. */
const BitDocument = Document.extend({
  content: 'paragraph+',
  addAttributes: () => ({ spans: { default: [], rendered: false } }),
});

const Line = Paragraph.extend({
  addKeyboardShortcuts() {
    return { 'Shift-Enter': () => this.editor.commands.splitBlock() };
  },
});

const Phrase = Mark.create({
  name: PHRASE,
  // Outermost, so that a bold word does not break the phrase's outline in two.
  priority: 200,
  inclusive: false,
  keepOnSplit: false,
  addAttributes: () => ({
    id: {
      parseHTML: (element) => element.getAttribute('data-phrase'),
      renderHTML: ({ id }) => ({ 'data-phrase': id }),
    },
  }),
  parseHTML: () => [{ tag: 'mark[data-phrase]' }],
  renderHTML: ({ HTMLAttributes }) => ['mark', HTMLAttributes, 0],
});

const Gap = Node.create({
  name: GAP,
  group: 'inline',
  inline: true,
  atom: true,
  selectable: false,
  parseHTML: () => [{ tag: 'span[data-gap]' }],
  renderHTML: () => ['span', { 'data-gap': '' }],
});

/** All that a bit can hold. Whatever else is pasted is reduced to this. */
export const SCHEMA_EXTENSIONS = [BitDocument, Line, Text, Bold, Italic, Underline, Phrase, Gap];
