import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS, PHONE } from './tests/support/browser';

export default defineConfig({
  testDir: 'tests/browser',
  globalSetup: './tests/browser/export-first.ts',
  fullyParallel: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...PHONE, launchOptions: LAUNCH_OPTIONS, actionTimeout: 15_000 },
});
