import { act, fireEvent } from '@testing-library/react-native';
import { createDayNote } from '../support/createEntries';
import {
  enterText,
  expectNoWriteError,
  getButton,
  pressControl,
  pressControls,
  renderApp,
  screen,
} from '../support/renderApp';

describe('symptoms', () => {
  test('taps step through every severity and back to none', async () => {
    await renderApp();
    for (const severity of ['Mild', 'Moderate', 'Severe', 'Not logged']) {
      await pressControl(/^Cramps:/);
      expect(getButton(`Cramps: ${severity}`)).toBeOnTheScreen();
    }
  });

  test('two taps before any re-render save moderate', async () => {
    const { readDiary } = await renderApp();
    const chip = getButton(/^Bloating:/);

    // React defers the re-render to the end of the act() scope.
    await act(async () => {
      fireEvent.press(chip);
      fireEvent.press(chip);
    });

    expect((await readDiary()).symptomEntries).toMatchObject([
      { symptom: 'bloating', severity: 'moderate' },
    ]);
  });

  test('a long press clears a symptom', async () => {
    const { user, readDiary } = await renderApp();
    await pressControl(/^Cramps:/);
    await user.longPress(getButton(/^Cramps:/), { duration: 600 });
    expect((await readDiary()).symptomEntries).toEqual([]);
  });

  test('"No symptoms today" marks the day', async () => {
    const { readDiary } = await renderApp();
    await pressControl(/No symptoms today/, 'checkbox');
    expect((await readDiary()).symptomFreeDays).toEqual([
      { date: '2027-03-21' },
    ]);
  });

  test('logging a symptom clears the mark', async () => {
    const { readDiary } = await renderApp({
      diary: { symptomFreeDays: [{ date: '2027-03-21' }] },
    });
    await pressControl(/^Nausea:/);
    expect((await readDiary()).symptomFreeDays).toEqual([]);
  });
});

describe('check-in', () => {
  test('accepting the offer turns it on and adds a reminder', async () => {
    const { readDiary } = await renderApp({ notifications: 'granted' });
    await pressControl('Start with a reminder');
    expect(await readDiary()).toMatchObject({
      settings: { checkInEnabled: true },
      reminders: [{ time: '21:00', enabled: true }],
    });
  });

  describe('turned off in Settings', () => {
    async function startAndDisableCheckIn() {
      const app = await renderApp({ notifications: 'granted' });
      await pressControls('Start with a reminder', 'Back', 'Settings');
      await pressControls(/^Daily check-in/);
      return app;
    }

    test('cancels the notification of its reminder', async () => {
      const { adapters } = await startAndDisableCheckIn();
      expect(await adapters.notifier.listPendingIds()).toEqual([]);
    });

    test('says that its reminder is off', async () => {
      await startAndDisableCheckIn();
      expect(screen.getByRole('status')).toHaveTextContent(/now off too/);
    });

    test('and on again says that its reminder is still off', async () => {
      await startAndDisableCheckIn();
      await pressControls(/^Daily check-in/);
      expect(screen.getByRole('status')).toHaveTextContent(/reminder isn’t/);
    });
  });

  test('a dismissed offer does not return', async () => {
    const { restartApp } = await renderApp();
    await pressControl('Dismiss');
    await restartApp();
    expect(screen.queryByText('Preparing for an appointment?')).toBeNull();
  });

  test('a rating is saved at once and skipped items stay missing', async () => {
    const { readDiary } = await renderApp();
    await pressControl('Low or overwhelmed?');
    await pressControl(/^Low mood: 5/, 'radio');
    expect((await readDiary()).checkInRatings).toEqual([
      {
        date: '2027-03-21',
        item: 'lowMood',
        rating: 5,
        enteredDate: '2027-03-21',
      },
    ]);
  });

  test('pressing the selected rating removes it', async () => {
    const { readDiary } = await renderApp();
    await pressControl('Low or overwhelmed?');
    await pressControl(/^Low mood: 5/, 'radio');
    await pressControl(/^Low mood: 5/, 'radio');
    expect((await readDiary()).checkInRatings).toEqual([]);
  });

  test('before 04:00 it rates yesterday', async () => {
    const { readDiary } = await renderApp({ now: '2027-03-22T01:00' });
    await pressControl('Low or overwhelmed?');
    await pressControl(/^Anxiety: 2/, 'radio');
    expect((await readDiary()).checkInRatings).toMatchObject([
      { date: '2027-03-21', enteredDate: '2027-03-22' },
    ]);
  });

  test('it stays reachable when travel puts its day ahead', async () => {
    const date = '2027-03-22';
    await renderApp({
      diary: {
        checkInRatings: [{ date, item: 'sleep', rating: 4, enteredDate: date }],
      },
    });
    await pressControl('Calendar', 'tab');
    await pressControl(/March 22/);
    expect(getButton(/check-in/i)).toBeOnTheScreen();
  });

  test('it takes the day note', async () => {
    await renderApp();
    await pressControl('Low or overwhelmed?');
    await pressControl(/Add a day note/);
    await enterText('Day note', 'Slept badly');
    await pressControl('Save');
    expect(screen.getByText('Slept badly')).toBeOnTheScreen();
  });
});

describe('day note', () => {
  async function openSavedNote() {
    const app = await renderApp({
      diary: { dayNotes: [createDayNote({ text: 'Quiet day' })] },
    });
    await pressControls('Calendar', /March 21, 2027/, 'Edit day note');
    return app;
  }

  test('a note of 2,000 characters is saved', async () => {
    const { readDiary } = await openSavedNote();
    const text = '🌿'.repeat(2000);
    await enterText('Day note', text);
    await pressControl('Save');
    expect((await readDiary()).dayNotes).toMatchObject([{ text }]);
  });

  test('a note of 2,001 characters is refused with the excess', async () => {
    const { readDiary } = await openSavedNote();
    await enterText('Day note', 'a'.repeat(2001));
    await pressControl('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/Remove 1 character/);
    expectNoWriteError();
    expect((await readDiary()).dayNotes).toMatchObject([{ text: 'Quiet day' }]);
  });

  test('a confirmed deletion removes the note', async () => {
    const { readDiary } = await openSavedNote();
    await pressControls('Delete day note', 'Delete');
    expect(getButton(/Add a day note/)).toBeOnTheScreen();
    expect((await readDiary()).dayNotes).toEqual([]);
  });

  test('a cancelled deletion keeps the note', async () => {
    const { readDiary } = await openSavedNote();
    await pressControls('Delete day note', 'Cancel');
    expect((await readDiary()).dayNotes).toMatchObject([{ text: 'Quiet day' }]);
  });

  test('saving only whitespace removes the note', async () => {
    const { readDiary } = await openSavedNote();
    await enterText('Day note', ' \n ');
    await pressControl('Save');
    expect((await readDiary()).dayNotes).toEqual([]);
  });
});
