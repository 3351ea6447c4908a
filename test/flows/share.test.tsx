import { act, fireEvent } from '@testing-library/react-native';
import { SYMPTOMS } from '../../src/domain/model';
import { advanceTimers, renderApp, screen } from '../support/renderApp';

const TODAY = '2027-03-21';

function createMoodEntry(hour, kind, level, note = '') {
  const recordedAt = Date.UTC(2027, 2, 21, hour);
  return {
    id: `mood-${hour}`,
    kind,
    level,
    note,
    recordedAt,
    updatedAt: recordedAt,
    date: TODAY,
    utcOffsetMinutes: 60,
    origin: 'user',
  };
}

function createSymptomEntry(symptom, severity) {
  return { id: symptom, date: TODAY, symptom, severity, origin: 'user' };
}

const LOGGED_DAY = {
  moodEntries: [
    createMoodEntry(7, 'happiness', 3),
    createMoodEntry(11, 'anger', 2, 'private mood note'),
  ],
  symptomEntries: [
    createSymptomEntry('headache', 'mild'),
    createSymptomEntry('fatigue', 'severe'),
  ],
  dayNotes: [{ date: TODAY, text: 'private day note', updatedAt: 0 }],
};

async function renderShare(options = {}) {
  const app = await renderApp({
    scenario: 'threePeriods',
    diary: LOGGED_DAY,
    ...options,
  });
  async function press(name, role = 'button') {
    await app.user.press(screen.getByRole(role, { name }));
    await advanceTimers();
  }
  async function shareCardLines() {
    await press('Share');
    return app.adapters.shareSheet.sharedFiles.at(-1).text.split('\n');
  }
  await press('Share');
  return { ...app, press, shareCardLines };
}

const PHASE_LINES = ['ebbnote', 'March 21', 'PMS', '5 days until period'];

describe('card content', () => {
  test('is the phase, the latest mood and the symptoms by severity, and no note', async () => {
    const { shareCardLines } = await renderShare();
    expect(await shareCardLines()).toEqual([
      ...PHASE_LINES,
      'Feeling angry',
      'Fatigue · severe',
      'Headache · mild',
    ]);
  });

  test('has no symptoms once they are turned off', async () => {
    const { press, shareCardLines } = await renderShare();
    await press('Symptoms', 'switch');
    expect(await shareCardLines()).toEqual([...PHASE_LINES, 'Feeling angry']);
  });

  test('is the phase alone once both toggles are off', async () => {
    const { press, shareCardLines } = await renderShare();
    await press('Symptoms', 'switch');
    await press('Mood', 'switch');
    expect(await shareCardLines()).toEqual(PHASE_LINES);
  });

  test('groups 12 symptoms by severity', async () => {
    const { shareCardLines } = await renderShare({
      diary: {
        symptomEntries: SYMPTOMS.map((symptom, index) =>
          createSymptomEntry(symptom, index < 6 ? 'mild' : 'severe'),
        ),
      },
    });
    expect(await shareCardLines()).toEqual([
      ...PHASE_LINES,
      'Severe',
      'Acne, Insomnia, Anxiety, Nausea, Cravings, Mood swings',
      'Mild',
      'Headache, Cramps, Lower back pain, Bloating, Breast tenderness, Fatigue',
    ]);
  });

  test('names a day that is marked free of symptoms', async () => {
    const { shareCardLines } = await renderShare({
      diary: { symptomFreeDays: [{ date: TODAY }] },
    });
    expect(await shareCardLines()).toEqual([
      ...PHASE_LINES,
      'No symptoms today',
    ]);
  });

  test('says that the phase is unknown in an empty diary', async () => {
    const { shareCardLines } = await renderShare({
      scenario: 'empty',
      diary: {},
    });
    expect((await shareCardLines()).slice(2)).toEqual([
      'Phase unknown',
      'No prediction yet',
    ]);
  });

  test('says when tracking is paused', async () => {
    const { shareCardLines } = await renderShare({
      diary: {
        trackingPauses: [
          { id: 'pause', startDate: '2027-03-10', endDate: null },
        ],
      },
    });
    expect(await shareCardLines()).toContain('Tracking paused');
  });

  test('labels ovulation as an estimate', async () => {
    const { adapters, sendToBackground, returnToForeground, shareCardLines } =
      await renderShare();
    await sendToBackground();
    adapters.clock.setNow('2027-03-12T09:00');
    await returnToForeground();
    expect(await shareCardLines()).toContain(
      'Ovulation is an estimate, not for contraception.',
    );
  });
});

describe('toggles', () => {
  test('update the preview at once', async () => {
    const { press } = await renderShare();
    expect(screen.getByText('Feeling angry')).toBeOnTheScreen();
    await press('Mood', 'switch');
    expect(screen.queryByText('Feeling angry')).toBeNull();
  });

  test('are remembered after a restart', async () => {
    const { press, restartApp } = await renderShare();
    await press('Mood', 'switch');
    await restartApp();
    await press('Share');
    expect(screen.getByRole('switch', { name: 'Mood' })).not.toBeChecked();
    expect(screen.getByRole('switch', { name: 'Symptoms' })).toBeChecked();
  });
});

describe('sharing', () => {
  test('closing the sheet shows no message and leaves no image', async () => {
    const { adapters, press } = await renderShare();
    await press('Share');
    expect(screen.queryByRole('status')).toBeNull();
    expect(
      adapters.disk.listFilePaths().filter(path => path.endsWith('.png')),
    ).toEqual([]);
  });

  test('a double tap shares once', async () => {
    const { adapters } = await renderShare();
    const button = screen.getByRole('button', { name: 'Share' });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTimers();
    expect(adapters.shareSheet.sharedFiles).toHaveLength(1);
  });

  test.each([
    ['viewCapture', 'capturePng'],
    ['shareSheet', 'shareFile'],
  ])(
    'a failure of %s.%s shows a toast and allows another try',
    async (adapter, method) => {
      const { adapters, press } = await renderShare();
      jest
        .spyOn(adapters[adapter], method)
        .mockRejectedValueOnce(new Error('EIO'));
      await press('Share');
      expect(screen.getByText(/The card couldn’t be shared/)).toBeOnTheScreen();
      await press('Share');
      expect(adapters.shareSheet.sharedFiles).toHaveLength(1);
    },
  );

  test('an image that outlives the process is removed at the next launch', async () => {
    const { adapters, press, restartApp } = await renderShare();
    adapters.shareSheet.fileRetentionMilliseconds = 300_000;
    await press('Share');
    const [{ path }] = adapters.shareSheet.sharedFiles;
    expect(adapters.disk.hasPath(path)).toBe(true);
    await restartApp();
    expect(adapters.disk.hasPath(path)).toBe(false);
  });
});
