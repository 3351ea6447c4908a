export type UnknownFormatReason =
  | 'empty'
  | 'truncated'
  | 'archive'
  | 'unrecognized'
  /** The file could not be read as UTF-8 text. */
  | 'unreadable'
  /** The app's own CSV export, which holds too little to restore from. */
  | 'diaryCsv';

export type ImportProblem =
  | { code: 'unknownFormat'; reason: UnknownFormatReason }
  | {
      code: 'ambiguousDateOrder';
      value: string;
      dayFirstDate: string;
      monthFirstDate: string;
    }
  /** `rowNumber` counts from 1: a spreadsheet row, or the position in a JSON array. */
  | { code: 'invalidDate'; rowNumber: number; value: string }
  | { code: 'fileTooLarge'; maxMegabytes: number }
  | { code: 'newerVersion' }
  /** `path` locates the first invalid value, such as `moodEntries.12.level`. */
  | { code: 'invalidBackup'; path: string };

/** A file that cannot be imported or restored. The message holds no text from the file. */
export class ImportError extends Error {
  readonly code: ImportProblem['code'];
  readonly problem: ImportProblem;

  constructor(problem: ImportProblem) {
    super(`The file was rejected with code "${problem.code}"`);
    this.code = problem.code;
    this.problem = problem;
  }
}

export function createUnknownFormatError(
  reason: UnknownFormatReason,
): ImportError {
  return new ImportError({ code: 'unknownFormat', reason });
}
