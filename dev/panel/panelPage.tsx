import type { PreviewQuery } from '../previewQuery';
import './panel.css';
import { PanelLayout } from './PanelLayout';

export function createPage(query: PreviewQuery) {
  return <PanelLayout initialQuery={query} />;
}
