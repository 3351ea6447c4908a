import { THEME_COLORS } from '../../../src/domain/model';
import { loadImportText } from '../../../src/services/backup/loadImport';
import { cloneModel, createEmptyModel, mergeModels } from './diaryModel';
import { findNewId } from './session';

const MILLISECONDS_PER_HOUR = 3_600_000;
/** Half of the limit, so that merging a backup never exceeds it. */
const MAX_ADDED_REMINDER_COUNT = 10;

/** Both sides of the date line, and offsets and DST shifts that are not whole hours. */
const TIME_ZONES = [
  'Europe/Berlin',
  'America/Los_Angeles',
  'America/Santiago',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

const SETTING_VALUES = {
  themeColor: THEME_COLORS,
  darkMode: ['system', 'light', 'dark'],
  language: [null, 'en', 'de', 'ja'],
  firstWeekday: [null, 0, 1, 6],
  supportRegion: [null, 'GB'],
  pmsWindowDays: [3, 7, 11],
  shareIncludeMood: [true, false],
  checkInEnabled: [true, false],
  widgetDetailsHidden: [null, true, false],
  privacyNoteDismissed: [true],
};

function replaceModel(session, model) {
  session.model = model;
  if (session.undo) {
    session.undo.isStale = true;
  }
}

function changeInBackground({ appLifecycle }, changeDevice) {
  appLifecycle.setState('background');
  changeDevice();
  appLifecycle.setState('active');
}

export function updateSetting({ getState, model, random, pickKey }) {
  const name = pickKey(SETTING_VALUES);
  model.settings[name] = random.getItem(SETTING_VALUES[name]);
  getState().updateSettings({ [name]: model.settings[name] });
}

export async function saveReminder({ getState, model, random, ...session }) {
  const canAdd = Object.keys(model.reminders).length < MAX_ADDED_REMINDER_COUNT;
  const id =
    canAdd && random.getBoolean(0.5)
      ? undefined
      : session.pickKey(model.reminders);
  const { typedText, storedText } = session.pickText();
  const fields = {
    time: random.getItem(['00:00', '02:30', '21:00']),
    enabled: random.getBoolean(0.7),
    cycleWindow: random.getItem([
      null,
      { daysBeforePeriod: 7, durationDays: 10 },
    ]),
  };
  await getState().saveReminder({ ...fields, id, message: typedText });
  const savedId = id ?? findNewId(getState().reminders, model.reminders);
  model.reminders[savedId] = { ...fields, message: storedText };
}

export function deleteReminder({ getState, model, pickKey }) {
  const id = pickKey(model.reminders);
  if (id) {
    getState().deleteReminder(id);
    delete model.reminders[id];
  }
}

export async function exportBackup(session) {
  await session.getState().exportDiary('json');
  session.model.settings.lastExportDate = session.getNow().date;
  const { text } = session.adapters.documentPicker.savedFiles.pop();
  session.backup = {
    file: await loadImportText(text, session.adapters.clock),
    model: cloneModel(session.model),
  };
}

export function restoreBackup(session) {
  if (session.backup) {
    session.getState().restoreBackup(session.backup.file);
    const model = cloneModel(session.backup.model);
    // This setting describes the device, so a backup does not carry it.
    model.settings.privacyNoteDismissed =
      session.model.settings.privacyNoteDismissed;
    replaceModel(session, model);
  }
}

export function mergeBackup(session) {
  if (session.backup) {
    session.getState().mergeRecords(session.backup.file.records);
    replaceModel(
      session,
      mergeModels(session.model, cloneModel(session.backup.model)),
    );
  }
}

export async function deleteAllData(session) {
  expect(await session.getState().deleteAllData()).toBe(true);
  replaceModel(session, createEmptyModel());
}

export function advanceClock({ adapters, random }) {
  const hourCount = random.getFraction() * random.getItem([2, 48, 600]);
  changeInBackground(adapters, () =>
    adapters.clock.advanceBy(Math.round(hourCount * MILLISECONDS_PER_HOUR)),
  );
}

export function rewindClock({ adapters, random }) {
  const hourCount = random.getInteger(1, random.getItem([48, 600]));
  changeInBackground(adapters, () =>
    adapters.clock.advanceBy(-hourCount * MILLISECONDS_PER_HOUR),
  );
}

export function changeTimeZone({ adapters, random }) {
  changeInBackground(adapters, () =>
    adapters.clock.setTimeZone(random.getItem(TIME_ZONES)),
  );
}

export function restartApp(session) {
  return session.restartApp();
}
