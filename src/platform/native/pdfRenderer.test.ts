import { readFileSync } from 'node:fs';
import { generatePDF } from 'react-native-html-to-pdf';
import { describeEachPlatform } from '../../../test/support/platforms';
import { createPdfRenderer, PDF_TIMEOUT_MILLISECONDS } from './pdfRenderer';

jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));

const A4 = { width: 595, height: 842 };
const renderReport = () => createPdfRenderer().renderPdf('<p>Report</p>', A4);

describeEachPlatform(() => {
  beforeEach(() => {
    jest.useFakeTimers();
    generatePDF.mockReset().mockResolvedValue({ filePath: '/tmp/report.pdf' });
  });
  afterEach(() => jest.useRealTimers());

  test('returns the path of the file', async () => {
    expect(await renderReport()).toBe('/tmp/report.pdf');
  });

  test('renders on white paper of the given size', async () => {
    await renderReport();
    expect(generatePDF).toHaveBeenCalledWith(
      expect.objectContaining({ ...A4, bgColor: '#FFFFFF' }),
    );
  });

  test('names no directory, so that the file is temporary', async () => {
    await renderReport();
    expect(generatePDF.mock.calls[0][0]).not.toHaveProperty('directory');
  });

  test('rejects when the library fails', async () => {
    generatePDF.mockRejectedValue(new Error('PDF_WRITE_FAILED'));
    await expect(renderReport()).rejects.toThrow('PDF_WRITE_FAILED');
  });

  test('rejects when the library does not settle before the timeout', async () => {
    generatePDF.mockReturnValue(new Promise(() => {}));
    const rendering = renderReport();
    jest.advanceTimersByTime(PDF_TIMEOUT_MILLISECONDS);
    await expect(rendering).rejects.toThrow('Timed out');
  });
});

test('uses a patched library that does not log the HTML on Android', () => {
  const source = readFileSync(
    'node_modules/react-native-html-to-pdf/android/src/main/java/com/htmltopdf/HtmlToPdfModule.kt',
    'utf8',
  );
  expect(source).not.toMatch(/Log\.\w\(.*\$(options|htmlString)/);
});

test('uses a patched library that converts on the main queue on iOS', () => {
  const source = readFileSync(
    'node_modules/react-native-html-to-pdf/ios/HtmlToPdf.mm',
    'utf8',
  );
  expect(source).toMatch(/methodQueue \{\s+return dispatch_get_main_queue/);
});
