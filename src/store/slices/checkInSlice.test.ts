import { createReminder } from '../../../test/support/createRecords';
import { createTestAdapters } from '../../../test/support/createTestAdapters';
import { launchStore } from '../../../test/support/launchStore';

const OFFER_MESSAGE = 'Time for your daily check-in';

async function launchWithReminder(message) {
  const adapters = await createTestAdapters({
    diary: {
      settings: { checkInEnabled: true },
      reminders: [createReminder({ message })],
    },
  });
  return { adapters, store: await launchStore(adapters) };
}

describe('disabling the check-in', () => {
  test('disables the reminder of the offer without deleting it', async () => {
    const { store } = await launchWithReminder(OFFER_MESSAGE);
    store.getState().setCheckInEnabled(false);
    expect(store.getState()).toMatchObject({
      settings: { checkInEnabled: false },
      reminders: [{ message: OFFER_MESSAGE, enabled: false }],
    });
  });

  test.each(['Take magnesium', ''])(
    'leaves a reminder with the message "%s" enabled',
    async message => {
      const { store } = await launchWithReminder(message);
      store.getState().setCheckInEnabled(false);
      expect(store.getState().reminders).toMatchObject([{ enabled: true }]);
    },
  );

  test('is rolled back if the reminder cannot be written', async () => {
    const { adapters, store } = await launchWithReminder(OFFER_MESSAGE);
    adapters.sqlDriver.failurePattern = /^INSERT INTO reminders/;
    expect(() => store.getState().setCheckInEnabled(false)).toThrow();
    expect(store.getState().database.settings.read().checkInEnabled).toBe(true);
  });
});
