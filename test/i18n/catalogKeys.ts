import type { Language } from '../../src/domain/model';
import { loadCatalog } from '../../src/i18n/loadCatalog';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenCatalog(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([name, value]): [string, string][] =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenCatalog(value, `${prefix}${name}.`),
  );
}

/** Returns each text by its full key, such as `common.dayCount_one`. */
export async function loadTexts(
  language: Language,
): Promise<Map<string, string>> {
  return new Map(flattenCatalog(await loadCatalog(language)));
}

export function removePluralSuffix(key: string): string {
  return key.replace(PLURAL_SUFFIX, '');
}
