import { createRoot } from 'react-dom/client';
import { loadFonts } from './browser/fonts';
import './page.css';
import { parseQuery } from './previewQuery';

const MIN_PANEL_WINDOW_WIDTH = 860;

/** A wide window shows the panel, whose phone-sized iframe loads this page again. */
async function startPreview(): Promise<void> {
  const query = parseQuery(location.search);
  const hasPanel = query.panel ?? innerWidth >= MIN_PANEL_WINDOW_WIDTH;
  const [page] = await Promise.all([
    hasPanel ? import('./panel/panelPage') : import('./browser/appPage'),
    loadFonts(),
  ]);
  const element = await page.createPage(query);
  createRoot(document.getElementById('root')!).render(element);
}

startPreview().catch(error => {
  document.body.textContent = `The preview did not start. ${error}`;
  throw error;
});
