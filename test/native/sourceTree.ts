import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { readText } from './projectFiles';

registerDynamicLanguage({ kotlin, swift });

export function parseSource(language: 'kotlin' | 'swift', source: string) {
  return parse(language, source).root();
}

export function readSourceTree(path: string): SgNode {
  return parseSource(path.endsWith('.kt') ? 'kotlin' : 'swift', readText(path));
}

/** Returns the text that the parser skipped, and the kind of each token that it had to insert. */
export function listSyntaxErrors(node: SgNode): string[] {
  if (node.kind() === 'ERROR') {
    return [node.text()];
  }
  const isInserted = node.isLeaf() && node.text() === '';
  return isInserted
    ? [`missing ${node.kind()}`]
    : node.children().flatMap(listSyntaxErrors);
}
