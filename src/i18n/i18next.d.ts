import 'i18next';
import type catalog from './catalogs/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof catalog };
  }
}
