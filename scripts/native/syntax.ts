import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

registerDynamicLanguage({ kotlin, swift });

/** The parser recovers either by marking text as an error or by inventing a token of no width. */
function faultsUnder(node: SgNode): SgNode[] {
  if (node.kind() === 'ERROR') return [node];
  const children = node.children();
  if (children.length > 0) return children.flatMap(faultsUnder);
  return node.text() === '' && node.parent() ? [node] : [];
}

/** Syntax alone: types and names need the platforms' own compilers. */
export const syntaxFaults = (file: string, source: string): string[] =>
  faultsUnder(parse(file.endsWith('.kt') ? 'kotlin' : 'swift', source).root()).map(
    (node) => `${file}:${node.range().start.line + 1} does not parse`,
  );
