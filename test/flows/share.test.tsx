import { act, fireEvent } from '@testing-library/react-native';
import { SYMPTOMS } from '../../src/domain/model';
import {
  createDayNote,
  createMoodEntry,
  createSymptomEntry,
} from '../support/createEntries';
import { createOpenPause } from '../support/createRecords';
import {
  advanceTimers,
  getButton,
  pressControl,
  renderApp,
  screen,
} from '../support/renderApp';

const TODAY = '2027-03-21';

const LOGGED_DAY = {
  moodEntries: [
    createMoodEntry({
      kind: 'happiness',
      level: 3,
      recordedAt: Date.parse(`${TODAY}T07:00Z`),
    }),
    createMoodEntry({
      kind: 'anger',
      level: 2,
      note: 'private mood note',
      recordedAt: Date.parse(`${TODAY}T11:00Z`),
    }),
  ],
  symptomEntries: [
    createSymptomEntry({ symptom: 'headache', severity: 'mild' }),
    createSymptomEntry({ symptom: 'fatigue', severity: 'severe' }),
  ],
  dayNotes: [createDayNote({ text: 'private day note' })],
};

async function renderShare(options = {}) {
  const app = await renderApp({
    scenario: 'threePeriods',
    diary: LOGGED_DAY,
    ...options,
  });
  async function shareCardLines() {
    await pressControl('Share');
    return app.adapters.shareSheet.sharedFiles.at(-1).text.split('\n');
  }
  await pressControl('Share');
  return { ...app, shareCardLines };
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
    const { shareCardLines } = await renderShare();
    await pressControl('Symptoms', 'switch');
    expect(await shareCardLines()).toEqual([...PHASE_LINES, 'Feeling angry']);
  });

  test('is the phase alone once both toggles are off', async () => {
    const { shareCardLines } = await renderShare();
    await pressControl('Symptoms', 'switch');
    await pressControl('Mood', 'switch');
    expect(await shareCardLines()).toEqual(PHASE_LINES);
  });

  test('groups 12 symptoms by severity', async () => {
    const { shareCardLines } = await renderShare({
      diary: {
        symptomEntries: SYMPTOMS.map((symptom, index) =>
          createSymptomEntry({
            symptom,
            severity: index < 6 ? 'mild' : 'severe',
          }),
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
        trackingPauses: [createOpenPause('2027-03-10')],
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
    await renderShare();
    expect(screen.getByText('Feeling angry')).toBeOnTheScreen();
    await pressControl('Mood', 'switch');
    expect(screen.queryByText('Feeling angry')).toBeNull();
  });

  test('are remembered after a restart', async () => {
    const { restartApp } = await renderShare();
    await pressControl('Mood', 'switch');
    await restartApp();
    await pressControl('Share');
    expect(screen.getByRole('switch', { name: 'Mood' })).not.toBeChecked();
    expect(screen.getByRole('switch', { name: 'Symptoms' })).toBeChecked();
  });
});

describe('sharing', () => {
  test('closing the sheet shows no message and leaves no image', async () => {
    const { adapters } = await renderShare();
    await pressControl('Share');
    expect(screen.queryByRole('status')).toBeNull();
    expect(
      adapters.disk.listFilePaths().filter(path => path.endsWith('.png')),
    ).toEqual([]);
  });

  test('a double tap shares once', async () => {
    const { adapters } = await renderShare();
    const button = getButton('Share');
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
      const { adapters } = await renderShare();
      jest
        .spyOn(adapters[adapter], method)
        .mockRejectedValueOnce(new Error('EIO'));
      await pressControl('Share');
      expect(screen.getByText(/The card couldn’t be shared/)).toBeOnTheScreen();
      await pressControl('Share');
      expect(adapters.shareSheet.sharedFiles).toHaveLength(1);
    },
  );

  test('an image that outlives the process is removed at the next launch', async () => {
    const { adapters, restartApp } = await renderShare();
    adapters.shareSheet.fileRetentionMilliseconds = 300_000;
    await pressControl('Share');
    const [{ path }] = adapters.shareSheet.sharedFiles;
    expect(adapters.disk.hasPath(path)).toBe(true);
    await restartApp();
    expect(adapters.disk.hasPath(path)).toBe(false);
  });
});
