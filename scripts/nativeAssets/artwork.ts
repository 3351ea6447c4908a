import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DOMParser } from '@xmldom/xmldom';
import { DEFAULT_SETTINGS } from '../../src/domain/model';
import { blendColors, getColors } from '../../src/theme/colors';
import { PROJECT_DIRECTORY } from '../projectDirectory';

/** The side of the mark's square view box. */
export const MARK_SIZE = 24;

export const LIGHT_COLORS = getColors(DEFAULT_SETTINGS.themeColor, 'light');
export const DARK_COLORS = getColors(DEFAULT_SETTINGS.themeColor, 'dark');

export interface IconColors {
  top: string;
  bottom: string;
  mark: string;
}

export const ICON_COLORS: IconColors = {
  top: blendColors(
    getColors('peach', 'light').accent,
    LIGHT_COLORS.accent,
    0.7,
  ),
  bottom: blendColors(LIGHT_COLORS.accentStrong, LIGHT_COLORS.accent, 0.2),
  mark: LIGHT_COLORS.surface,
};

function readMark() {
  const svg = readFileSync(
    join(PROJECT_DIRECTORY, 'src/assets/appMark.svg'),
    'utf8',
  );
  const path = new DOMParser()
    .parseFromString(svg, 'image/svg+xml')
    .getElementsByTagName('path')[0];
  const pathData = path?.getAttribute('d');
  const strokeWidth = Number(path?.getAttribute('stroke-width'));
  if (!pathData || !strokeWidth) {
    throw new Error('appMark.svg needs a <path> with d and stroke-width');
  }
  return { pathData, strokeWidth };
}

export const MARK = readMark();

function createMarkPath(color: string): string {
  return `<path d="${MARK.pathData}" fill="none" stroke="${color}" stroke-width="${MARK.strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function createMarkSvg(color: string, size: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 ${MARK_SIZE} ${MARK_SIZE}">${createMarkPath(color)}</svg>\n`;
}

/** The mark on a 40-unit tile. `cornerRadius` is in the same units. */
export function createIconSvg(colors: IconColors, cornerRadius = 0): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 40 40">
  <linearGradient id="tile" x2="0" y2="1"><stop stop-color="${colors.top}"/><stop offset="1" stop-color="${colors.bottom}"/></linearGradient>
  <rect width="40" height="40" rx="${cornerRadius}" fill="url(#tile)"/>
  <g transform="translate(8.6 8.2)">${createMarkPath(colors.mark)}</g>
</svg>`;
}
