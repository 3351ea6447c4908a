import type { ScreenState } from '../browser/screenCatalog';

export const states: ScreenState[] = [
  { name: 'freshInstall', query: { scenario: 'fresh' } },
  { name: 'tenYears', query: { scenario: 'tenYears' }, isFullHeight: true },
];
