import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import type { DocumentPicker } from '../documentPicker';
import { toFilePath, toFileUri } from './fileUri';

/** The provider's own name can be missing or hold a path separator. */
const LOCAL_COPY_NAME = 'picked-document';

async function catchCancellation<Result>(
  request: Promise<Result>,
): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: LOCAL_COPY_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return toFilePath(copy.localUri);
}

export function createDocumentPicker(): DocumentPicker {
  return {
    async pickDocument() {
      // On iOS keepLocalCopy moves its source, which in "open" mode is the user's original.
      const [picked] =
        (await catchCancellation(pick({ mode: 'import' }))) ?? [];
      if (!picked) {
        return null;
      }
      return {
        name: picked.name ?? '',
        byteCount: picked.size,
        createLocalCopy: () => copyToCache(picked.uri),
      };
    },

    async saveDocument(path, mimeType) {
      const responses = await catchCancellation(
        saveDocuments({
          sourceUris: [toFileUri(path)],
          fileName: path.slice(path.lastIndexOf('/') + 1),
          mimeType,
          copy: true,
        }),
      );
      if (!responses) {
        return 'cancelled';
      }
      if (responses[0].error) {
        throw new Error(`saveDocuments failed: ${responses[0].error}`);
      }
      return 'saved';
    },
  };
}
