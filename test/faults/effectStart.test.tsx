import {
  pressControls,
  queryButton,
  renderApp,
  screen,
} from '../support/renderApp';
import { expectMoodCanBeLogged, throwError } from './faultSupport';

const LOCKED_DIARY = { settings: { appLockEnabled: true } };

function renderWithFailingSubscription(adapterName, diary = {}) {
  return renderApp({
    diary,
    beforeLaunch(adapters) {
      jest
        .spyOn(adapters[adapterName], 'subscribe')
        .mockImplementation(throwError);
    },
  });
}

test('the recovery screen does not offer to replace the intact diary', async () => {
  await renderWithFailingSubscription('appLifecycle');
  expect(screen.getByRole('button')).toHaveAccessibleName('Try again');
});

test('a retry opens the diary once the subscription works', async () => {
  const app = await renderWithFailingSubscription('appLifecycle');
  app.adapters.appLifecycle.subscribe.mockRestore();
  await pressControls('Try again');
  await expectMoodCanBeLogged(app);
});

// The lock's effect starts after the first use of appLifecycle, and before that of notifier.
describe.each(['appLifecycle', 'notifier'])(
  'with the app lock on and a failing %s subscription',
  adapterName => {
    test('the diary is not rendered', async () => {
      await renderWithFailingSubscription(adapterName, LOCKED_DIARY);
      expect(queryButton('Try again')).toBeOnTheScreen();
      expect(
        screen.queryByText('Angry', { includeHiddenElements: true }),
      ).toBeNull();
    });

    test('a retry requires authentication', async () => {
      const { adapters } = await renderWithFailingSubscription(
        adapterName,
        LOCKED_DIARY,
      );
      adapters[adapterName].subscribe.mockRestore();
      adapters.authenticator.result = 'cancelled';
      await pressControls('Try again');
      expect(screen.getByText('Your diary is locked')).toBeOnTheScreen();
    });
  },
);

test('the effects that started before the failure are stopped', async () => {
  const { adapters, sendToBackground, returnToForeground } =
    await renderWithFailingSubscription('notifier', LOCKED_DIARY);
  jest.spyOn(adapters.authenticator, 'authenticate');
  await sendToBackground();
  await returnToForeground();
  expect(adapters.authenticator.authenticate).not.toHaveBeenCalled();
});
