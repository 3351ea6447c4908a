import type { Language } from '../domain/model';

/** A catalog is evaluated only when its language is first used. */
export async function loadCatalog(_language: Language): Promise<object> {
  return (await import('./catalogs/en')).default;
}
