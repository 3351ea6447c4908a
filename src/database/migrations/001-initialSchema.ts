/** SQLite's date() normalizes impossible days, so a valid date equals its own date(). */
function requireDate(column: string): string {
  return `CHECK (${column} IS date(${column}, '+0 days'))`;
}

export const INITIAL_SCHEMA: readonly string[] = [
  `CREATE TABLE periods (
    id TEXT PRIMARY KEY,
    startDate TEXT NOT NULL UNIQUE ${requireDate('startDate')},
    endDate TEXT ${requireDate('endDate')},
    createdAt INTEGER NOT NULL,
    cycleReview TEXT CHECK (cycleReview IN ('excluded', 'kept')),
    CHECK (julianday(endDate) - julianday(startDate) BETWEEN 0 AND 14)
  ) STRICT`,
  'CREATE UNIQUE INDEX oneOpenPeriod ON periods (endDate IS NULL) WHERE endDate IS NULL',

  `CREATE TABLE trackingPauses (
    id TEXT PRIMARY KEY,
    startDate TEXT NOT NULL ${requireDate('startDate')},
    endDate TEXT ${requireDate('endDate')},
    CHECK (endDate >= startDate)
  ) STRICT`,
  'CREATE UNIQUE INDEX oneOpenPause ON trackingPauses (endDate IS NULL) WHERE endDate IS NULL',

  `CREATE TABLE moodEntries (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL CHECK (kind IN ('anger', 'happiness')),
    level INTEGER NOT NULL CHECK (level BETWEEN 1 AND iif(kind = 'anger', 3, 5)),
    note TEXT NOT NULL CHECK (length(note) <= 500),
    recordedAt INTEGER NOT NULL,
    date TEXT NOT NULL ${requireDate('date')},
    utcOffsetMinutes INTEGER NOT NULL CHECK (abs(utcOffsetMinutes) <= 1080),
    updatedAt INTEGER NOT NULL,
    origin TEXT NOT NULL CHECK (origin IN ('user', 'import')),
    searchText TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX moodEntriesByDate ON moodEntries (date, recordedAt)',
  'CREATE INDEX moodEntriesByKind ON moodEntries (kind, date)',
  "CREATE INDEX moodEntriesWithNote ON moodEntries (date, searchText) WHERE searchText <> ''",

  `CREATE TABLE symptomEntries (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL ${requireDate('date')},
    symptom TEXT NOT NULL CHECK (symptom IN (
      'headache', 'cramps', 'lowerBackPain', 'bloating', 'breastTenderness', 'fatigue',
      'acne', 'insomnia', 'anxiety', 'nausea', 'cravings', 'moodSwings'
    )),
    severity TEXT NOT NULL CHECK (severity IN ('mild', 'moderate', 'severe')),
    origin TEXT NOT NULL CHECK (origin IN ('user', 'import')),
    UNIQUE (date, symptom)
  ) STRICT`,
  'CREATE INDEX symptomEntriesBySymptom ON symptomEntries (symptom, date)',

  `CREATE TABLE symptomFreeDays (
    date TEXT PRIMARY KEY ${requireDate('date')}
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE dayNotes (
    date TEXT PRIMARY KEY ${requireDate('date')},
    text TEXT NOT NULL CHECK (length(text) BETWEEN 1 AND 2000),
    updatedAt INTEGER NOT NULL,
    searchText TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE checkInRatings (
    date TEXT NOT NULL ${requireDate('date')},
    item TEXT NOT NULL CHECK (item IN (
      'lowMood', 'anxiety', 'moodSwings', 'irritability', 'lossOfInterest', 'concentration',
      'energy', 'appetite', 'sleep', 'overwhelmed', 'physicalSymptoms', 'interference'
    )),
    rating INTEGER NOT NULL CHECK (rating BETWEEN 1 AND 6),
    enteredDate TEXT NOT NULL ${requireDate('enteredDate')},
    PRIMARY KEY (date, item)
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE treatments (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 80),
    dose TEXT NOT NULL CHECK (length(dose) <= 80),
    startDate TEXT NOT NULL ${requireDate('startDate')},
    endDate TEXT ${requireDate('endDate')},
    CHECK (endDate >= startDate)
  ) STRICT`,

  `CREATE TABLE reminders (
    id TEXT PRIMARY KEY,
    time TEXT NOT NULL CHECK (time GLOB '[0-2][0-9]:[0-5][0-9]' AND time < '24:00'),
    message TEXT NOT NULL CHECK (length(message) <= 80),
    enabled INTEGER NOT NULL CHECK (enabled IN (0, 1)),
    notificationId TEXT,
    daysBeforePeriod INTEGER CHECK (daysBeforePeriod BETWEEN 1 AND 21),
    durationDays INTEGER CHECK (durationDays BETWEEN 1 AND 21),
    CHECK ((daysBeforePeriod IS NULL) = (durationDays IS NULL))
  ) STRICT`,

  `CREATE TABLE supportPlan (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    contactName TEXT NOT NULL CHECK (length(contactName) <= 80),
    contactPhone TEXT NOT NULL CHECK (length(contactPhone) <= 32),
    planText TEXT NOT NULL CHECK (length(planText) <= 2000)
  ) STRICT`,

  `CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    themeColor TEXT NOT NULL,
    darkMode TEXT NOT NULL CHECK (darkMode IN ('system', 'light', 'dark')),
    backgroundUri TEXT,
    language TEXT,
    firstWeekday INTEGER CHECK (firstWeekday BETWEEN 0 AND 6),
    supportRegion TEXT,
    shareIncludeMood INTEGER NOT NULL CHECK (shareIncludeMood IN (0, 1)),
    shareIncludeSymptoms INTEGER NOT NULL CHECK (shareIncludeSymptoms IN (0, 1)),
    hapticsEnabled INTEGER NOT NULL CHECK (hapticsEnabled IN (0, 1)),
    pmsWindowDays INTEGER NOT NULL CHECK (pmsWindowDays BETWEEN 3 AND 11),
    checkInEnabled INTEGER NOT NULL CHECK (checkInEnabled IN (0, 1)),
    checkInOfferDismissed INTEGER NOT NULL CHECK (checkInOfferDismissed IN (0, 1)),
    privacyNoteDismissed INTEGER NOT NULL CHECK (privacyNoteDismissed IN (0, 1)),
    appLockEnabled INTEGER NOT NULL CHECK (appLockEnabled IN (0, 1)),
    widgetDetailsHidden INTEGER CHECK (widgetDetailsHidden IN (0, 1)),
    lastExportDate TEXT ${requireDate('lastExportDate')},
    backupHintDismissedDate TEXT ${requireDate('backupHintDismissedDate')}
  ) STRICT`,
];
