import { mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { chromium, type Page } from 'playwright-core';
import initSqlJs from 'sql.js';
import { createFakeClock } from '../dev/fakes/fakeClock';
import { createFakeDisk } from '../dev/fakes/fakeDisk';
import { createSqlJsDriver } from '../dev/fakes/sqlJsDriver';
import { createScenario, installDiary } from '../dev/scenarios';
import { createDiary, type DiaryOverrides } from '../dev/scenarios/createDiary';
import { openDatabase } from '../src/database/database';
import { getFirstEntryDate } from '../src/database/diaryTables';
import { DEFAULT_CYCLE_OPTIONS } from '../src/domain/cycle';
import { LANGUAGES } from '../src/domain/model';
import { getPageSize, listReportSpans } from '../src/domain/report';
import { loadLocalization } from '../src/i18n/localization';
import { createReportDocument } from '../src/services/report/createReportDocument';
import { readReport } from '../src/services/report/readReport';
import { renderReportHtml } from '../src/services/report/renderReportHtml';
import { findChromium } from '../test/browser/chromium';
import { createDayNote } from '../test/support/createEntries';
import { createPeriods } from '../test/support/createPeriods';

const CURRENT_DATE = '2027-03-21';

interface Sample {
  name: string;
  spanCount: number;
  diary?: DiaryOverrides;
}

const SAMPLES: Sample[] = [
  { name: 'one-cycle', spanCount: 1 },
  { name: 'twelve-cycles', spanCount: 12 },
  {
    name: 'long-cycle-with-notes',
    spanCount: 2,
    diary: {
      periods: createPeriods([60], '2027-03-02'),
      dayNotes: [
        createDayNote({
          date: '2027-01-05',
          text: '</td><script>alert(1)</script>\n<b>Plain</b> & "quoted"',
        }),
      ],
    },
  },
  { name: 'no-periods', spanCount: 3, diary: { periods: [] } },
];

async function readSampleReport({ spanCount, diary }: Sample) {
  const clock = createFakeClock('UTC');
  clock.setNow(`${CURRENT_DATE}T14:05`);
  const sqlDriver = createSqlJsDriver(await initSqlJs(), createFakeDisk());
  installDiary(sqlDriver, createDiary(diary, createScenario('oneYear', clock)));
  const database = openDatabase(sqlDriver);
  const history = {
    periods: database.periods.listAll(),
    options: DEFAULT_CYCLE_OPTIONS,
    currentDate: CURRENT_DATE,
  };
  const spans = listReportSpans(history, getFirstEntryDate(database));
  return readReport(database, {
    ...history,
    spans: spans.slice(-spanCount),
    includesNotes: diary?.dayNotes !== undefined,
  });
}

/** Phones have a Thai system font and many computers do not. The page's policy allows no font URL. */
async function addThaiFont(page: Page): Promise<void> {
  for (const [suffix, weight] of [
    ['Regular', '400'],
    ['Bold', '700'],
  ]) {
    const bytes = [
      ...readFileSync(`src/assets/fonts/NotoSansThai-${suffix}.ttf`),
    ];
    await page.evaluate(
      async font => {
        const data = new Uint8Array(font.bytes);
        document.fonts.add(
          await new FontFace('Noto Sans Thai', data, {
            weight: font.weight,
          }).load(),
        );
      },
      { bytes, weight },
    );
  }
}

/** Prints sample reports to PDF in Chromium, for checking the page layout in one language. */
async function printReports(): Promise<void> {
  const { values } = parseArgs({
    options: {
      language: { type: 'string', default: 'en' },
      region: { type: 'string', default: 'US' },
      output: { type: 'string', default: 'artifacts/reports' },
    },
  });
  const language = LANGUAGES.find(code => code === values.language);
  if (!language) {
    throw new Error(
      `--language "${values.language}" is not one of ${LANGUAGES.join(', ')}`,
    );
  }
  const localization = await loadLocalization(
    { language, firstWeekday: null },
    { languageTags: [], region: values.region, uses24HourClock: true },
  );
  mkdirSync(values.output, { recursive: true });
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    // Added fonts outlive `setContent`, and must precede the first layout.
    await addThaiFont(page);
    for (const sample of SAMPLES) {
      const report = await readSampleReport(sample);
      await page.setContent(
        renderReportHtml(
          createReportDocument(localization, report),
          getPageSize(values.region),
        ),
      );
      const path = join(values.output, `${language}-${sample.name}.pdf`);
      await page.pdf({ path, preferCSSPageSize: true, printBackground: true });
      console.log(path);
    }
  } finally {
    await browser.close();
  }
}

printReports().catch(error => {
  console.error(error);
  process.exitCode = 1;
});
