import type { PageSize, PdfRenderer } from '../../src/platform/pdfRenderer';
import type { ViewCapture } from '../../src/platform/viewCapture';
import type { FakeDisk, FileContent } from './fakeDisk';

export type RenderView = (
  view: Parameters<ViewCapture['capturePng']>[0],
) => Promise<FileContent>;

export interface FakeViewCapture extends ViewCapture {
  /** In tests, the text of each captured view, with one line per text element. */
  captures: FileContent[];
}

export interface FakePdfRenderer extends PdfRenderer {
  documents: { html: string; pageSize: PageSize }[];
}

export function createFakeViewCapture(
  disk: FakeDisk,
  renderView: RenderView,
): FakeViewCapture {
  const captures: FileContent[] = [];
  return {
    captures,
    async capturePng(view) {
      const content = await renderView(view);
      captures.push(content);
      return disk.writeTemporaryFile('png', content);
    },
  };
}

/** The file that it writes holds the HTML itself. */
export function createFakePdfRenderer(disk: FakeDisk): FakePdfRenderer {
  const documents: FakePdfRenderer['documents'] = [];
  return {
    documents,
    async renderPdf(html, pageSize) {
      documents.push({ html, pageSize });
      return disk.writeTemporaryFile('pdf', html);
    },
  };
}
