import type { DocumentPicker } from '../../src/platform/documentPicker';
import type { FakeAppLifecycle } from './fakeAppLifecycle';
import {
  CACHE_DIRECTORY,
  toBytes,
  type FakeDisk,
  type FileContent,
} from './fakeDisk';
import { readOutgoingFile, type OutgoingFile } from './outgoingFile';

export interface FakeDocument {
  name: string;
  content: FileContent;
  /** The size that the provider reports. It defaults to the real size. */
  byteCount?: number | null;
}

export interface FakeDocumentPicker extends DocumentPicker {
  /** What the user picks. Null cancels. */
  documentToPick: FakeDocument | null;
  saveResult: 'saved' | 'cancelled';
  savedFiles: OutgoingFile[];
}

export function createFakeDocumentPicker(
  disk: FakeDisk,
  appLifecycle: FakeAppLifecycle,
): FakeDocumentPicker {
  const picker: FakeDocumentPicker = {
    documentToPick: null,
    saveResult: 'saved',
    savedFiles: [],
    async pickDocument() {
      const picked = await appLifecycle.runInSystemUi(
        () => picker.documentToPick,
      );
      if (!picked) {
        return null;
      }
      const { name, content, byteCount = toBytes(content).length } = picked;
      return {
        name,
        byteCount,
        async createLocalCopy() {
          const path = `${CACHE_DIRECTORY}/picked/${name}`;
          disk.writeFile(path, content);
          return path;
        },
      };
    },
    async saveDocument(path, mimeType) {
      const file = readOutgoingFile(disk, path, mimeType);
      const result = await appLifecycle.runInSystemUi(() => picker.saveResult);
      if (result === 'saved') {
        picker.savedFiles.push(file);
      }
      return result;
    },
  };
  return picker;
}
