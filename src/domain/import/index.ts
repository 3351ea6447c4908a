export * from './fileContent';
export * from './importError';
export * from './parseImportFile';
export * from './toDiaryRecords';
export * from './types';
export { ESTIMATED_PERIOD_LENGTH } from './formats/spreadsheet';
