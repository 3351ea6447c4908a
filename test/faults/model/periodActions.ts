import { dropStaleReviews, isPeriodValid, shiftDate } from './diaryModel';
import { findNewId } from './session';

function recordChange(session, change, periods) {
  const previousPeriods = session.model.periods;
  session.undo = { change, previousPeriods, isStale: false };
  session.model.periods = dropStaleReviews(periods, () => previousPeriods);
}

function savePeriod(session, id, dates) {
  const { periods } = session.model;
  const otherPeriods = Object.keys(periods)
    .filter(otherId => otherId !== id)
    .map(otherId => periods[otherId]);
  const isValid = isPeriodValid(dates, otherPeriods, session.getNow().date);

  const result = session.getState().savePeriods([{ id, ...dates }]);

  expect(result.problem === null).toBe(isValid);
  if (isValid) {
    recordChange(session, result.change, {
      ...periods,
      [result.periodIds[0]]: { cycleReview: null, ...periods[id], ...dates },
    });
  }
}

export function startOrEndPeriod(session) {
  const { periods } = session.model;
  const { date } = session.getNow();
  const openId = Object.keys(periods).find(id => periods[id].endDate === null);
  savePeriod(
    session,
    openId,
    openId
      ? { startDate: periods[openId].startDate, endDate: date }
      : { startDate: date, endDate: null },
  );
}

export function addPastPeriod(session) {
  const startDate = session.pickPastDate(150);
  const endDate = shiftDate(startDate, session.random.getInteger(-1, 16));
  savePeriod(session, undefined, { startDate, endDate });
}

export function editPeriod(session) {
  const { model, random, pickKey } = session;
  const id = pickKey(model.periods);
  if (id) {
    const dayCount = random.getInteger(-3, 3);
    const startDate = shiftDate(model.periods[id].startDate, dayCount);
    const endDate = random.getItem([null, shiftDate(startDate, 4)]);
    savePeriod(session, id, { startDate, endDate });
  }
}

export function deletePeriod(session) {
  const periods = { ...session.model.periods };
  const id = session.pickKey(periods);
  if (id) {
    delete periods[id];
    recordChange(session, session.getState().deletePeriod(id), periods);
  }
}

export function reviewCycle(session) {
  const { periods } = session.model;
  const id = session.pickKey(periods);
  if (id) {
    const cycleReview = session.random.getItem(['excluded', 'kept']);
    recordChange(session, session.getState().reviewCycle(id, cycleReview), {
      ...periods,
      [id]: { ...periods[id], cycleReview },
    });
  }
}

export function undoPeriodChange({ getState, model, undo }) {
  if (undo) {
    getState().undoPeriodChange(undo.change);
    model.periods = undo.isStale ? model.periods : undo.previousPeriods;
    undo.isStale = true;
  }
}

export function pauseTracking({ getState, model, getNow }) {
  getState().pauseTracking();
  if (Object.values(model.pauses).every(pause => pause.endDate !== null)) {
    const id = findNewId(getState().trackingPauses, model.pauses);
    model.pauses[id] = { startDate: getNow().date, endDate: null };
  }
}

/** Today must not stay paused, even under a pause that ended on a later date before the clock went back. */
export function resumeTracking({ getState, model, getNow }) {
  const { date } = getNow();
  getState().resumeTracking();
  for (const [id, { startDate, endDate }] of Object.entries(model.pauses)) {
    if (endDate === null || (startDate <= date && date < endDate)) {
      model.pauses[id] = { startDate, endDate: date };
      if (startDate >= date) {
        delete model.pauses[id];
      }
    }
  }
}
