import { addDays } from '../date';
import { isBackupHintDue } from './backupHint';

const TODAY = '2027-03-21';
const toDate = dayCount =>
  dayCount === null ? null : addDays(TODAY, -dayCount);

test.each`
  entryAge | exportAge | dismissalAge | isDue
  ${null}  | ${200}    | ${null}      | ${false}
  ${29}    | ${null}   | ${null}      | ${false}
  ${30}    | ${null}   | ${null}      | ${true}
  ${200}   | ${89}     | ${null}      | ${false}
  ${200}   | ${90}     | ${null}      | ${true}
  ${200}   | ${null}   | ${89}        | ${false}
  ${200}   | ${null}   | ${90}        | ${true}
`(
  'days since the first entry $entryAge, export $exportAge and dismissal $dismissalAge: $isDue',
  ({ entryAge, exportAge, dismissalAge, isDue }) => {
    const settings = {
      lastExportDate: toDate(exportAge),
      backupHintDismissedDate: toDate(dismissalAge),
    };
    expect(isBackupHintDue(settings, toDate(entryAge), TODAY)).toBe(isDue);
  },
);
