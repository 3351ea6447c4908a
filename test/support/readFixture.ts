import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** `name` is relative to test/fixtures. */
export function getFixturePath(name: string): string {
  return join(__dirname, '../fixtures', name);
}

export function readFixture(name: string): string {
  return readFileSync(getFixturePath(name), 'utf8');
}
