import { writeFileSync } from 'node:fs';
import { CATALOG_PATH, createLicenseCatalog } from './licenseCatalog';

const catalog = createLicenseCatalog(process.cwd());
writeFileSync(CATALOG_PATH, `${JSON.stringify(catalog, null, 2)}\n`);
console.log(
  `Wrote ${catalog.libraries.length} libraries, ${catalog.fonts.length} fonts and ${catalog.texts.length} license texts to ${CATALOG_PATH}`,
);
