import { useState } from 'react';
import {
  ImportError,
  type DateOrder,
  type ImportProblem,
} from '../../domain/import';
import type { PickedDocument } from '../../platform/documentPicker';
import {
  LONG_TASK_TIMEOUT_MILLISECONDS,
  withTimeout,
} from '../../platform/timeout';
import {
  loadImportText,
  readPickedDocument,
  type LoadedFile,
} from '../../services/backup/loadImport';
import { yieldToUi } from '../../services/backup/yieldToUi';
import { useAdapters } from '../../hooks/useAdapters';

export type DateAmbiguity = Extract<
  ImportProblem,
  { code: 'ambiguousDateOrder' }
>;
export type FileRejection = Exclude<ImportProblem, DateAmbiguity>;

type ImportFileState =
  | { status: 'idle' }
  | { status: 'loading'; fileName: string; progress: number }
  /** `text` is kept, so that an answer about the date order needs no second pick. */
  | {
      status: 'asking';
      fileName: string;
      text: string;
      ambiguity: DateAmbiguity;
    }
  | { status: 'failed'; problem: FileRejection }
  | { status: 'loaded'; fileName: string; file: LoadedFile };

const UNREADABLE: FileRejection = {
  code: 'unknownFormat',
  reason: 'unreadable',
};

/** Picks, reads and validates a file. It writes nothing and needs no store. */
export function useImportFile(
  pickDocument: () => Promise<PickedDocument | null>,
) {
  const { clock, fileSystem } = useAdapters();
  const [state, setState] = useState<ImportFileState>({ status: 'idle' });

  async function loadFile(
    fileName: string,
    readText: () => Promise<string>,
    dateOrder?: DateOrder,
  ): Promise<void> {
    function showProgress(progress: number): Promise<void> {
      setState({ status: 'loading', fileName, progress });
      return yieldToUi();
    }

    let text = '';
    try {
      await showProgress(0);
      text = await withTimeout(readText(), LONG_TASK_TIMEOUT_MILLISECONDS);
      const file = await loadImportText(text, clock, {
        dateOrder,
        onProgress: showProgress,
      });
      setState({ status: 'loaded', fileName, file });
    } catch (error) {
      const problem = error instanceof ImportError ? error.problem : UNREADABLE;
      setState(
        problem.code === 'ambiguousDateOrder'
          ? { status: 'asking', fileName, text, ambiguity: problem }
          : { status: 'failed', problem },
      );
    }
  }

  async function pickFile(): Promise<void> {
    try {
      const picked = await pickDocument();
      if (picked) {
        await loadFile(picked.name, () =>
          readPickedDocument(fileSystem, picked),
        );
      }
    } catch {
      setState({ status: 'failed', problem: UNREADABLE });
    }
  }

  async function chooseDateOrder(dateOrder: DateOrder): Promise<void> {
    if (state.status === 'asking') {
      await loadFile(state.fileName, async () => state.text, dateOrder);
    }
  }

  return {
    state,
    pickFile,
    chooseDateOrder,
    reset: () => setState({ status: 'idle' }),
  };
}
