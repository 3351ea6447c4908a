import { MAX_WEEKS_PER_MONTH } from '../../domain/calendar';
import { spacing } from '../../theme';

export const GRID_PADDING = 10;
export const DAY_TILE_SIZE = 36;
export const DAY_TILE_RADIUS = 13;
export const WEEK_GAP = spacing.xs;

const MIN_WEEK_HEIGHT = 52;
/** Shorter months stretch their weeks up to this, so that no empty row shows. */
export const MAX_WEEK_HEIGHT = 66;
/** The same for every month, so that nothing below the grid moves while paging. */
export const GRID_HEIGHT =
  MAX_WEEKS_PER_MONTH * (MIN_WEEK_HEIGHT + WEEK_GAP) - WEEK_GAP;
