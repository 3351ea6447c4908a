import { createAndroidIcons } from './androidIcons';
import { MARK } from './artwork';
import { formatJson, type GeneratedFiles } from './generatedFiles';
import { createIosIcons } from './iosIcons';

export function createIcons(): GeneratedFiles {
  return {
    // Metro does not load SVG files, so the app reads the path from JSON.
    'src/assets/appMark.json': formatJson(MARK),
    ...createAndroidIcons(),
    ...createIosIcons(),
  };
}
