import { screen } from '@testing-library/react-native';
import type { RenderView } from '../../dev/fakes/fakeRenderers';

type TestElement = typeof screen.root;

function listTextLines(element: TestElement | string): string[] {
  if (typeof element === 'string') {
    return [element];
  }
  const lines = element.children.flatMap(listTextLines);
  return String(element.type) === 'Text' ? [lines.join('')] : lines;
}

/** Stands in for a screenshot: returns the text inside `view`, one line per text element. */
export const readViewText: RenderView = async view => {
  const element = screen.UNSAFE_root.find(
    (candidate: TestElement) => candidate.instance === view,
  );
  return listTextLines(element).join('\n');
};
