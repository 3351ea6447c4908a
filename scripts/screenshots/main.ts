import { chromium, type Browser } from '@playwright/test';
import { join } from 'node:path';
import { findChromium } from '../../test/browser/chromium';
import {
  collectConsoleProblems,
  TIME_ZONE,
} from '../../test/browser/previewPage';
import { startPreviewServer } from '../../test/browser/previewServer';
import {
  listScreenStates,
  type ScreenState,
} from '../../test/browser/screenCatalog';
import { captureState, type Screenshot } from './captureState';
import { writeContactSheets } from './contactSheets';
import { parseOptions } from './options';

const ACTION_TIMEOUT_MILLISECONDS = 15_000;
const MAX_MESSAGE_LENGTH = 600;

const options = parseOptions();
const reportedProblems = new Set<string>();

function reportProblems(stateName: string, problems: string[]): void {
  for (const problem of problems) {
    const message = problem.slice(0, MAX_MESSAGE_LENGTH);
    if (!reportedProblems.has(message)) {
      reportedProblems.add(message);
      console.warn(`Console, first in ${stateName}: ${message}`);
    }
  }
}

/** A state that fails to open is captured as it is, and the others still run. */
async function captureInNewPage(
  browser: Browser,
  baseURL: string,
  state: ScreenState,
): Promise<Screenshot[]> {
  const page = await browser.newPage({
    baseURL,
    viewport: options.viewport,
    deviceScaleFactor: 2,
    colorScheme: options.colorSchemes[0],
    timezoneId: TIME_ZONE,
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MILLISECONDS);
  const problems = collectConsoleProblems(page);
  try {
    return await captureState(page, state, options);
  } catch (error) {
    process.exitCode = 1;
    console.error(
      `FAILED ${state.name}: ${String(error).slice(0, MAX_MESSAGE_LENGTH)}`,
    );
    const path = join(options.outputDirectory, `${state.name}-failed.png`);
    await page.screenshot({ path });
    return [{ name: state.name, colorScheme: 'failed', path }];
  } finally {
    reportProblems(state.name, problems);
    await page.close();
  }
}

async function writeScreenshots(): Promise<void> {
  const states = listScreenStates().filter(({ name }) =>
    options.nameFilters.some(filter => name.includes(filter)),
  );
  if (states.length === 0) {
    throw new Error(`No state's name contains "${options.nameFilters}"`);
  }
  const server = await startPreviewServer(options.port, 'development');
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const screenshots: Screenshot[] = [];
    for (const state of states) {
      screenshots.push(...(await captureInNewPage(browser, server.url, state)));
    }
    const sheetPaths = await writeContactSheets(browser, screenshots, options);
    console.log(
      `Wrote ${screenshots.length} screenshots to ${options.outputDirectory}. Contact sheets:\n${sheetPaths.join('\n')}`,
    );
  } finally {
    await browser.close();
    await server.close();
  }
}

writeScreenshots().catch(error => {
  console.error(error);
  process.exit(1);
});
