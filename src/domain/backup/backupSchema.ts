import * as v from 'valibot';
import { countDays, isLocalDate, isLocalTime } from '../date';
import * as model from '../model';
import { countCodePoints, replaceLoneSurrogates } from '../text';
import type { PortableSettings } from './backupFormat';

const MAX_ID_LENGTH = 64;
const MAX_UTC_OFFSET_MINUTES = 18 * 60;
const MAX_ABSOLUTE_INSTANT = Date.UTC(9999, 0);

function createIntegerSchema(minimum: number, maximum: number) {
  return v.pipe(
    v.number(),
    v.integer(),
    v.minValue(minimum),
    v.maxValue(maximum),
  );
}

/** valibot's `maxLength` counts UTF-16 units, and the database counts code points. */
function createTextSchema(maxLength: number, minLength = 0) {
  return v.pipe(
    v.string(),
    v.transform(replaceLoneSurrogates),
    v.minLength(minLength),
    v.excludes('\0'),
    v.check(
      text => text.length <= maxLength || countCodePoints(text) <= maxLength,
    ),
  );
}

function isInOrder({ startDate, endDate }: model.PeriodDates): boolean {
  return endDate === null || countDays({ startDate, endDate }) > 0;
}

const IdSchema = createTextSchema(MAX_ID_LENGTH, 1);
// valibot's `isoDate` accepts 31 February.
export const DateSchema = v.pipe(v.string(), v.check(isLocalDate));
const InstantSchema = createIntegerSchema(
  -MAX_ABSOLUTE_INSTANT,
  MAX_ABSOLUTE_INSTANT,
);
const OriginSchema = v.picklist(model.ENTRY_ORIGINS);
const WindowDaysSchema = createIntegerSchema(1, model.MAX_CYCLE_WINDOW_DAYS);
const INTERVAL_FIELDS = {
  id: IdSchema,
  startDate: DateSchema,
  endDate: v.nullable(DateSchema),
};

export type ListTableName = Exclude<
  model.TableName,
  'settings' | 'supportPlan'
>;
export type Row<Name extends ListTableName> = model.Diary[Name][number];

/** The type makes a new table or field a compile error until the backup covers it. */
export const ROW_SCHEMAS: {
  [Name in ListTableName]: v.GenericSchema<unknown, Row<Name>>;
} = {
  periods: v.object({
    ...INTERVAL_FIELDS,
    createdAt: InstantSchema,
    cycleReview: v.nullable(v.picklist(model.CYCLE_REVIEWS)),
  }),
  trackingPauses: v.pipe(
    v.object(INTERVAL_FIELDS),
    v.check(pause => isInOrder(pause)),
  ),
  moodEntries: v.pipe(
    v.object({
      id: IdSchema,
      kind: v.picklist(model.MOOD_KINDS),
      level: v.pipe(v.number(), v.integer(), v.minValue(1)),
      note: createTextSchema(model.MAX_MOOD_NOTE_LENGTH),
      recordedAt: InstantSchema,
      date: DateSchema,
      utcOffsetMinutes: createIntegerSchema(
        -MAX_UTC_OFFSET_MINUTES,
        MAX_UTC_OFFSET_MINUTES,
      ),
      updatedAt: InstantSchema,
      origin: OriginSchema,
    }),
    v.check(entry => entry.level <= model.getMaxMoodLevel(entry.kind)),
  ),
  symptomEntries: v.object({
    id: IdSchema,
    date: DateSchema,
    symptom: v.picklist(model.SYMPTOMS),
    severity: v.picklist(model.SEVERITIES),
    origin: OriginSchema,
  }),
  symptomFreeDays: v.object({ date: DateSchema }),
  dayNotes: v.object({
    date: DateSchema,
    text: createTextSchema(model.MAX_DAY_NOTE_LENGTH, 1),
    updatedAt: InstantSchema,
  }),
  checkInRatings: v.object({
    date: DateSchema,
    item: v.picklist(model.CHECK_IN_ITEMS),
    rating: createIntegerSchema(1, model.MAX_CHECK_IN_RATING),
    enteredDate: DateSchema,
  }),
  treatments: v.pipe(
    v.object({
      ...INTERVAL_FIELDS,
      name: createTextSchema(model.MAX_TREATMENT_NAME_LENGTH, 1),
      dose: createTextSchema(model.MAX_TREATMENT_DOSE_LENGTH),
    }),
    v.check(treatment => isInOrder(treatment)),
  ),
  reminders: v.pipe(
    v.object({
      id: IdSchema,
      time: v.pipe(v.string(), v.check(isLocalTime)),
      message: createTextSchema(model.MAX_REMINDER_MESSAGE_LENGTH),
      enabled: v.boolean(),
      cycleWindow: v.nullable(
        v.object({
          daysBeforePeriod: WindowDaysSchema,
          durationDays: WindowDaysSchema,
        }),
      ),
    }),
    v.transform(reminder => ({ ...reminder, notificationId: null })),
  ),
};

export const SupportPlanSchema: v.GenericSchema<unknown, model.SupportPlan> =
  v.object({
    contactName: createTextSchema(model.MAX_CONTACT_NAME_LENGTH),
    contactPhone: createTextSchema(model.MAX_CONTACT_PHONE_LENGTH),
    planText: createTextSchema(model.MAX_SUPPORT_PLAN_LENGTH),
  });

/** `v.object` drops unknown keys, so device state in an edited file is never restored. */
export const SettingsSchema: v.GenericSchema<unknown, PortableSettings> =
  v.object({
    themeColor: v.picklist(model.THEME_COLORS),
    darkMode: v.picklist(model.DARK_MODES),
    language: v.nullable(v.picklist(model.LANGUAGES)),
    firstWeekday: v.nullable(v.picklist([0, 1, 2, 3, 4, 5, 6])),
    supportRegion: v.nullable(v.pipe(v.string(), v.regex(/^\w{0,8}$/))),
    shareIncludeMood: v.boolean(),
    shareIncludeSymptoms: v.boolean(),
    hapticsEnabled: v.boolean(),
    pmsWindowDays: createIntegerSchema(
      model.MIN_PMS_WINDOW_DAYS,
      model.MAX_PMS_WINDOW_DAYS,
    ),
    checkInEnabled: v.boolean(),
    checkInOfferDismissed: v.boolean(),
    widgetDetailsHidden: v.nullable(v.boolean()),
    lastExportDate: v.nullable(DateSchema),
    backupHintDismissedDate: v.nullable(DateSchema),
  });
