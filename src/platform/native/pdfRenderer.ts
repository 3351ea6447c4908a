import { generatePDF } from 'react-native-html-to-pdf';
import type { PdfRenderer } from '../pdfRenderer';
import { withTimeout } from '../timeout';

/** On iOS the library never settles if its web view fails to load. */
export const PDF_TIMEOUT_MILLISECONDS = 30_000;

/** iOS fills the page with beige unless it gets a color. */
const PAPER_COLOR = '#FFFFFF';

/** Only iOS applies it. Android takes its margins from the document's `@page` rule. */
const IOS_PAGE_MARGIN = 28;

export function createPdfRenderer(): PdfRenderer {
  return {
    async renderPdf(html, { width, height }) {
      // Without `directory`, the file goes to the temporary directory, which is not backed up.
      const rendering = generatePDF({
        html,
        width,
        height,
        padding: IOS_PAGE_MARGIN,
        bgColor: PAPER_COLOR,
        shouldPrintBackgrounds: true,
      });
      return (await withTimeout(rendering, PDF_TIMEOUT_MILLISECONDS)).filePath;
    },
  };
}
