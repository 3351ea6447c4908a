export * from './colors';
export * from './metrics';
export * from './theme';
export type { FontWeight, TextVariant } from './typography';
