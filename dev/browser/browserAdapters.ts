import initSqlJs from 'sql.js';
import sqlJsWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { SiblingApp } from '../../src/platform/siblingApps';
import { createFakeAdapters, type FakeAdapters } from '../fakes/fakeAdapters';
import { createFakeClock } from '../fakes/fakeClock';
import { getFileName, type FakeFile } from '../fakes/fakeDisk';
import type { RenderView } from '../fakes/fakeRenderers';
import type { PreviewQuery } from '../previewQuery';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import {
  chooseFile,
  createObjectUrl,
  cropPhoto,
  downloadFile,
  encodeCanvas,
  readBlob,
} from './browserFiles';
import { BrowserPager } from './BrowserPager';

const SAMPLE_SIBLING_APPS: SiblingApp[] = [
  { name: 'Sleepnote', appStoreId: '1', playPackage: 'example.sleepnote' },
  { name: 'Dosenote', appStoreId: '2', playPackage: 'example.dosenote' },
];

/** In react-native-web, a view's ref is its DOM element. */
const renderView: RenderView = async view => {
  const { default: html2canvas } = await import('html2canvas-pro');
  const canvas = await html2canvas(view as unknown as HTMLElement, {
    logging: false,
  });
  return encodeCanvas(canvas, 'image/png');
};

function connectDocumentPicker({ documentPicker, disk }: FakeAdapters): void {
  const { pickDocument, saveDocument } = documentPicker;
  documentPicker.pickDocument = async () => {
    const file = await chooseFile();
    documentPicker.documentToPick = file && {
      name: file.name,
      content: await readBlob(file),
    };
    return pickDocument();
  };
  documentPicker.saveDocument = async (path, mimeType) => {
    const result = await saveDocument(path, mimeType);
    if (result === 'saved') {
      downloadFile(getFileName(path), disk.readBytes(path));
    }
    return result;
  };
}

function connectPhotoPicker({ photoPicker }: FakeAdapters): void {
  const { pickPhoto } = photoPicker;
  photoPicker.pickPhoto = async request => {
    if (photoPicker.status === 'picked') {
      const photo = await chooseFile('image/*');
      if (!photo) {
        return { status: 'cancelled' };
      }
      photoPicker.photoContent = await cropPhoto(photo, request);
    }
    return pickPhoto(request);
  };
}

function connectFileUris({ fileSystem, disk }: FakeAdapters): void {
  const urls = new WeakMap<FakeFile, string>();
  fileSystem.getFileUri = path => {
    if (!disk.hasPath(path)) {
      // An empty image fails to load, as a missing file does.
      return 'data:,';
    }
    const file = disk.getFile(path);
    const url = urls.get(file) ?? createObjectUrl(file.getBytes());
    urls.set(file, url);
    return url;
  };
}

/** Returns the fakes, with browser controls wherever a person has to choose or see something. */
export async function createBrowserAdapters(
  query: PreviewQuery,
): Promise<FakeAdapters> {
  const sqlJs = await initSqlJs({ locateFile: () => sqlJsWasmUrl });
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const clock = createFakeClock(timeZone, Date.now);
  if (query.now) {
    clock.setNow(query.now);
  }
  const adapters = createFakeAdapters(
    { sqlJs, clock, renderView },
    {
      locale: navigator.language,
      reduceMotion: matchMedia('(prefers-reduced-motion: reduce)').matches,
      siblingApps: SAMPLE_SIBLING_APPS,
      ...query,
    },
  );
  connectDocumentPicker(adapters);
  connectPhotoPicker(adapters);
  connectFileUris(adapters);
  return {
    ...adapters,
    DateTimePicker: BrowserDateTimePicker,
    Pager: BrowserPager,
  };
}
