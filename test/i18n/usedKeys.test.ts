import ts from 'typescript';
import { loadTexts, removePluralSuffix } from './catalogKeys';

/** These subtrees are read whole: by the region list, and by the script that generates native strings. */
const SUBTREE_PREFIXES = ['help.regions.', 'widget.native.'];

/** Returns every value that a string or a template in src/ can have, according to its type. */
function listSourceStrings() {
  const { config } = ts.readConfigFile('tsconfig.json', ts.sys.readFile);
  const { fileNames, options } = ts.parseJsonConfigFileContent(
    config,
    ts.sys,
    process.cwd(),
  );
  const program = ts.createProgram(fileNames, options);
  const checker = program.getTypeChecker();
  const strings = new Set();

  function listValues(expression) {
    const type = checker.getTypeAtLocation(expression);
    return (type.isUnion() ? type.types : [type])
      .filter(member => member.isLiteral())
      .map(member => member.value);
  }

  function expandTemplate({ head, templateSpans }) {
    return templateSpans.reduce(
      (prefixes, { expression, literal }) =>
        prefixes.flatMap(prefix =>
          listValues(expression).map(
            value => `${prefix}${value}${literal.text}`,
          ),
        ),
      [head.text],
    );
  }

  function visitNode(node) {
    if (ts.isStringLiteralLike(node)) {
      strings.add(node.text);
    } else if (ts.isTemplateExpression(node) && /^\w+\./.test(node.head.text)) {
      expandTemplate(node).forEach(text => strings.add(text));
    }
    ts.forEachChild(node, visitNode);
  }

  fileNames.forEach(fileName => visitNode(program.getSourceFile(fileName)));
  return strings;
}

test('the source uses every key of the English catalog', async () => {
  const sourceStrings = listSourceStrings();
  const unusedKeys = [...(await loadTexts('en')).keys()]
    .map(removePluralSuffix)
    .filter(
      key =>
        !sourceStrings.has(key) &&
        !SUBTREE_PREFIXES.some(prefix => key.startsWith(prefix)),
    );

  expect(unusedKeys).toEqual([]);
});
