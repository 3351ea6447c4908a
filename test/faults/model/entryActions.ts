import { CHECK_IN_ITEMS, SYMPTOMS } from '../../../src/domain/model';
import { hasSymptoms, shiftDate } from './diaryModel';
import { findNewId } from './session';

const NEXT_SEVERITIES = { none: 'mild', mild: 'moderate', moderate: 'severe' };

function setOrDelete(table, key, value) {
  if (value) {
    table[key] = value;
  } else {
    delete table[key];
  }
}

function pickMood(random) {
  return random.getBoolean(0.5)
    ? { kind: 'anger', level: random.getInteger(1, 3) }
    : { kind: 'happiness', level: random.getInteger(1, 5) };
}

export function logMood({ getState, model, random, getNow }) {
  const mood = pickMood(random);
  model.moods[getState().logMood(mood)] = { ...mood, note: '', ...getNow() };
}

export function addPastMood({ getState, model, random, ...session }) {
  const { typedText, storedText } = session.pickText();
  const date = shiftDate(session.pickPastDate(), -1);
  const fields = { ...pickMood(random), date, time: '12:30' };
  getState().saveMoodEntry({ ...fields, note: typedText }, null);
  const id = findNewId(getState().database.moodEntries.listAll(), model.moods);
  model.moods[id] = { ...fields, note: storedText };
}

export function editMood({ getState, model, random, pickKey, pickText }) {
  const id = pickKey(model.moods);
  if (id) {
    const { typedText, storedText } = pickText();
    const fields = { ...model.moods[id], ...pickMood(random) };
    getState().saveMoodEntry(
      { ...fields, note: typedText },
      getState().database.moodEntries.findById(id),
    );
    model.moods[id] = { ...fields, note: storedText };
  }
}

export function submitFutureMood({ getState, random, getNow }) {
  const date = shiftDate(getNow().date, 1);
  const draft = { ...pickMood(random), date, time: '12:30', note: '' };
  expect(getState().saveMoodEntry(draft, null)).toBe('futureTime');
}

export function deleteMood({ getState, model, pickKey }) {
  const id = pickKey(model.moods);
  if (id) {
    getState().deleteMoodEntry(id);
    delete model.moods[id];
  }
}

export function stepSymptom({ getState, model, random, pickPastDate }) {
  const date = pickPastDate(2);
  const symptom = random.getItem(SYMPTOMS);
  const key = `${date}/${symptom}`;
  for (let tapCount = random.getInteger(1, 5); tapCount > 0; tapCount--) {
    getState().stepSymptom(date, symptom);
    const severity = NEXT_SEVERITIES[model.severities[key] ?? 'none'];
    setOrDelete(model.severities, key, severity);
  }
  delete model.symptomFreeDays[date];
}

export function clearSymptom({ getState, model, pickKey }) {
  const key = pickKey(model.severities);
  if (key) {
    getState().clearSymptom(...key.split('/'));
    delete model.severities[key];
  }
}

export function setSymptomFree({ getState, model, random, pickPastDate }) {
  const date = pickPastDate(2);
  const isMarked = random.getBoolean(0.8);
  getState().setSymptomFree(date, isMarked);
  setOrDelete(
    model.symptomFreeDays,
    date,
    isMarked && !hasSymptoms(model, date),
  );
}

export function saveDayNote({ getState, model, pickPastDate, pickText }) {
  const date = pickPastDate(2);
  const { typedText, storedText } = pickText();
  getState().saveDayNote(date, typedText);
  setOrDelete(model.dayNotes, date, storedText);
}

export function setRating({ getState, model, random, pickPastDate, getNow }) {
  const date = pickPastDate(1);
  const item = random.getItem(CHECK_IN_ITEMS.slice(0, 3));
  const rating = random.getItem([null, 1, 2, 3, 4, 5, 6]);
  getState().setCheckInRating(date, item, rating);
  setOrDelete(
    model.ratings,
    `${date}/${item}`,
    rating && { rating, enteredDate: getNow().date },
  );
}

export function saveTreatment({ getState, model, random, ...session }) {
  const { pickKey, pickPastDate, pickText } = session;
  const id = random.getBoolean(0.5) ? pickKey(model.treatments) : undefined;
  const { typedText, storedText } = pickText();
  const startDate = pickPastDate();
  const endDate = random.getItem([null, pickPastDate()]);
  const fields = { dose: '10 mg', startDate, endDate };
  getState().saveTreatment({ ...fields, name: typedText }, id);
  if (storedText && startDate <= (endDate ?? startDate)) {
    const rows = getState().database.treatments.listAll();
    const savedId = id ?? findNewId(rows, model.treatments);
    model.treatments[savedId] = { ...fields, name: storedText };
  }
}

export function deleteTreatment({ getState, model, pickKey }) {
  const id = pickKey(model.treatments);
  if (id) {
    getState().deleteTreatment(id);
    delete model.treatments[id];
  }
}

export function saveSupportPlan({ getState, model, pickText }) {
  const { typedText, storedText } = pickText();
  getState().saveSupportPlan({
    contactName: '',
    contactPhone: '',
    planText: typedText,
  });
  model.planText = storedText;
}
