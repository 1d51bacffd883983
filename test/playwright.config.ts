import { defineConfig } from '@playwright/test';
import { findChromium } from './chromium';

const PORT = 4173;

export default defineConfig({
  testDir: 'browser',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'dot',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: { command: `vite preview dev --port ${PORT} --strictPort`, cwd: '..', port: PORT },
});
