import { join } from 'node:path';

export const PROJECT_DIRECTORY = join(__dirname, '..');
