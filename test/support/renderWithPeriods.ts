import type { LocalDate } from '../../src/domain/date';
import type { PeriodRecord } from '../../src/domain/model';
import { renderApp, screen } from './renderApp';

/** Launches the app on `date` with a diary that holds only `periods`. */
export async function renderWithPeriods(
  periods: PeriodRecord[],
  date: LocalDate = '2027-03-21',
) {
  const app = await renderApp({ diary: { periods }, now: `${date}T14:05` });
  return {
    ...app,
    /** Returns each stored period as `start/end` or `start/open`. */
    listPeriods: async () =>
      (await app.readDiary()).periods.map(
        ({ startDate, endDate }) => `${startDate}/${endDate ?? 'open'}`,
      ),
  };
}

export function getCycleRing() {
  return screen.getByRole('img', {
    name: /^(Phase unknown|PMS|Luteal|Ovulation|Follicular|Menstrual),/,
  });
}
