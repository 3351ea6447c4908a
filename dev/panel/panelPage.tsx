import type { PreviewQuery } from '../previewQuery';
import './panel.css';
import { Workbench } from './Workbench';

export function createPage(query: PreviewQuery) {
  return <Workbench initialQuery={query} />;
}
