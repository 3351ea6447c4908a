import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { findChromium } from '../browser/chromium';
import { PHONE_SIZE, TIME_ZONE } from '../browser/previewPage';
import { E2E_PORT } from './startServer';

const MAX_WORKER_COUNT = 4;

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../../artifacts/e2e',
  globalSetup: './startServer.ts',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  workers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://localhost:${E2E_PORT}`,
    viewport: PHONE_SIZE,
    timezoneId: TIME_ZONE,
    screenshot: 'only-on-failure',
    // Composites in software on every machine, with or without a GPU.
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
  },
});
