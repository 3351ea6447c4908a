import { BackHandler } from 'react-native';
import { PICKER_TEST_ID } from '../../dev/fakes/FakeDateTimePicker';
import { TODAY_URL } from '../../src/platform/links';
import { MAX_SUSPENSION_MILLISECONDS } from '../../src/store/effects/lockEffect';
import { describePlatform } from '../support/platforms';
import {
  enterText,
  getButton,
  pressControl,
  renderApp,
  screen,
} from '../support/renderApp';

async function launchApp(result = 'authenticated', appLockEnabled = true) {
  const app = await renderApp({
    diary: { settings: { appLockEnabled } },
    beforeLaunch: ({ authenticator }) => {
      authenticator.result = result;
    },
  });
  const { authenticator } = app.adapters;
  return {
    ...app,
    authenticator,
    async leaveAndCancelUnlock() {
      authenticator.result = 'cancelled';
      await app.sendToBackground();
      await app.returnToForeground();
    },
    async unlockApp() {
      authenticator.result = 'authenticated';
      await pressControl('Unlock');
    },
  };
}

async function toggleAppLock() {
  await pressControl('Settings', 'tab');
  await pressControl('App lock', 'switch');
}

async function openReminderEditor() {
  await pressControl('Settings', 'tab');
  await pressControl(/^Reminders/);
  await pressControl('Add reminder');
}

function expectLocked() {
  expect(screen.getByText('Your diary is locked')).toBeOnTheScreen();
  expect(screen.queryAllByRole('button')).toHaveLength(2);
}

function expectUnlocked() {
  expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
}

describe('at launch', () => {
  test('one successful prompt opens the diary', async () => {
    const { authenticator } = await launchApp();
    expectUnlocked();
    expect(authenticator.prompts).toHaveLength(1);
  });

  test('a cancelled unlock stays locked and does not prompt again', async () => {
    const { authenticator, advanceTime } = await launchApp('cancelled');
    await advanceTime(5000);
    expectLocked();
    expect(authenticator.prompts).toHaveLength(1);
  });

  test('the diary is not mounted before the unlock', async () => {
    await launchApp('cancelled');
    expect(
      screen.queryByText('Today', { includeHiddenElements: true }),
    ).toBeNull();
  });

  test('an error does not unlock', async () => {
    const { authenticator } = await launchApp('cancelled');
    jest.spyOn(authenticator, 'authenticate').mockRejectedValue(new Error());
    await pressControl('Unlock');
    expectLocked();
    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t confirm/);
  });

  test('a removed device passcode turns the lock off and says so', async () => {
    const { readDiary } = await launchApp('unavailable');
    expect(screen.getByText(/no longer has a screen lock/)).toBeOnTheScreen();
    expect((await readDiary()).settings.appLockEnabled).toBe(false);
  });

  test('a failure to turn the lock off after a removed passcode is reported', async () => {
    const { adapters, authenticator } = await launchApp('cancelled');
    authenticator.result = 'unavailable';
    adapters.disk.isFull = true;
    await pressControl('Unlock');
    expect(screen.getByText(/That wasn’t saved/)).toBeOnTheScreen();
  });

  test('crisis lines can be called while locked', async () => {
    const { adapters } = await launchApp('cancelled');
    await pressControl('Get help');
    await pressControl(/988/);
    expect(adapters.links.openedUrls).toEqual(['tel:988']);
  });
});

describe('on return', () => {
  test('the diary is hidden before the app returns', async () => {
    const { sendToBackground } = await launchApp();
    await sendToBackground();
    expectLocked();
  });

  test('the prompt opens once', async () => {
    const { authenticator, leaveAndCancelUnlock } = await launchApp();
    await leaveAndCancelUnlock();
    expect(authenticator.prompts).toHaveLength(2);
  });

  test('a deep link does not reveal the diary', async () => {
    const { adapters, changeDevice, leaveAndCancelUnlock } = await launchApp();
    await leaveAndCancelUnlock();
    await changeDevice(() => adapters.links.receiveUrl(TODAY_URL));
    expectLocked();
  });

  test('an open sheet is removed', async () => {
    const app = await launchApp();
    await openReminderEditor();
    await enterText('Message', 'Half a thou');
    await pressControl('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    await app.leaveAndCancelUnlock();
    expect(
      screen.queryByText('Discard your changes?', {
        includeHiddenElements: true,
      }),
    ).toBeNull();
  });

  test('an open date picker is removed', async () => {
    const { leaveAndCancelUnlock } = await launchApp();
    await pressControl('Add a mood');
    await pressControl(/^Date:/);
    expect(screen.getByTestId(PICKER_TEST_ID)).toBeOnTheScreen();
    await leaveAndCancelUnlock();
    expect(
      screen.queryByTestId(PICKER_TEST_ID, { includeHiddenElements: true }),
    ).toBeNull();
  });

  test('a form keeps its text', async () => {
    const app = await launchApp();
    await openReminderEditor();
    await enterText('Message', 'Half a thou');
    await app.leaveAndCancelUnlock();
    await app.unlockApp();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thou');
  });
});

describe('during a system prompt', () => {
  async function leaveDuringPrompt() {
    const app = await launchApp();
    app.authenticator.result = 'cancelled';
    app.adapters.notifier.requestPermission = () => new Promise(() => {});
    await openReminderEditor();
    await pressControl('Save');
    await app.sendToBackground();
    return app;
  }

  test('the diary is covered while the app is in the background', async () => {
    await leaveDuringPrompt();
    expect(screen.queryAllByRole('button')).toEqual([]);
  });

  test('a short absence does not lock', async () => {
    const { advanceTime, returnToForeground } = await leaveDuringPrompt();
    await advanceTime(MAX_SUSPENSION_MILLISECONDS);
    await returnToForeground();
    expect(getButton('Add reminder')).toBeOnTheScreen();
  });

  test.each([
    ['a long absence', MAX_SUSPENSION_MILLISECONDS + 1],
    ['a clock that was set back', -1],
  ])('%s locks', async (_, milliseconds) => {
    const { adapters, returnToForeground } = await leaveDuringPrompt();
    adapters.clock.advanceBy(milliseconds);
    await returnToForeground();
    expectLocked();
  });
});

describe('the setting', () => {
  test('turning it on enables the privacy cover and mentions the widget', async () => {
    const { adapters } = await launchApp('authenticated', false);
    await toggleAppLock();
    expect(adapters.privacyCover.isEnabled).toBe(true);
    expect(
      screen.getByText(/The widget now hides its details/),
    ).toBeOnTheScreen();
  });

  test.each([
    ['unavailable', /Set a passcode/],
    ['biometricsRequired', /needs a fingerprint/],
  ])('it stays off and gives the reason for %s', async (result, reason) => {
    await launchApp(result, false);
    await toggleAppLock();
    expect(screen.getByRole('switch', { name: 'App lock' })).not.toBeChecked();
    expect(screen.getByText(reason)).toBeOnTheScreen();
  });

  test('it stays on when the prompt to turn it off is cancelled', async () => {
    const { authenticator } = await launchApp();
    authenticator.result = 'cancelled';
    await toggleAppLock();
    expect(screen.getByRole('switch', { name: 'App lock' })).toBeChecked();
  });

  test('after it is turned off, leaving the app does not lock', async () => {
    const { leaveAndCancelUnlock } = await launchApp();
    await toggleAppLock();
    await leaveAndCancelUnlock();
    expectUnlocked();
  });
});

describePlatform('android', () => {
  afterEach(() => jest.restoreAllMocks());

  test('the back button leaves the locked app', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    await launchApp('cancelled');
    const [, handleBackPress] = addListener.mock.lastCall;
    expect(handleBackPress()).toBe(true);
    expect(exitApp).toHaveBeenCalled();
  });
});
