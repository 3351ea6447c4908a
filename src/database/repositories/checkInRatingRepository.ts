import type { LocalDate } from '../../domain/date';
import type { CheckInItem, CheckInRating } from '../../domain/model';
import type { SqlConnection } from '../../platform/sqlDriver';
import { createTable } from '../table';
import { createEntryOperations } from './operations';

export function createCheckInRatingRepository(connection: SqlConnection) {
  const table = createTable<CheckInRating>(connection, {
    name: 'checkInRatings',
    columns: ['date', 'item', 'rating', 'enteredDate'],
    key: 'date, item',
    orderBy: 'date, item',
  });
  return {
    ...createEntryOperations(table),
    remove: (date: LocalDate, item: CheckInItem) =>
      table.deleteRows('date = ? AND item = ?', [date, item]),
  };
}
