import { generatePDF } from 'react-native-html-to-pdf';
import type { PdfRenderer } from '../pdfRenderer';

/** On iOS the library never settles if its web view fails to load. */
export const PDF_TIMEOUT_MILLISECONDS = 30_000;

/** iOS fills the page with beige unless it gets a color. */
const PAPER_COLOR = '#FFFFFF';

/** Only iOS applies it. Android takes its margins from the document's `@page` rule. */
const IOS_PAGE_MARGIN = 28;

export function createPdfRenderer(): PdfRenderer {
  return {
    renderPdf: (html, { width, height }) =>
      new Promise((resolve, reject) => {
        const timeoutId = setTimeout(
          () =>
            reject(
              new Error(
                `generatePDF did not settle within ${PDF_TIMEOUT_MILLISECONDS} ms`,
              ),
            ),
          PDF_TIMEOUT_MILLISECONDS,
        );
        // Without `directory`, the file goes to the temporary directory, which is not backed up.
        generatePDF({
          html,
          width,
          height,
          padding: IOS_PAGE_MARGIN,
          bgColor: PAPER_COLOR,
          shouldPrintBackgrounds: true,
        })
          .then(result => resolve(result.filePath), reject)
          .finally(() => clearTimeout(timeoutId));
      }),
  };
}
