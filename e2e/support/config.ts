import { existsSync } from 'node:fs';
import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

interface PreviewOptions {
  readonly port?: number;
  readonly expoArguments?: readonly string[];
}

const DEFAULT_PORT = Number(process.env.PREVIEW_PORT ?? 8090);
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (executablePath === undefined) {
    throw new Error(`None of ${CHROMIUM_NAMES.join(', ')} is on PATH; set CHROMIUM_PATH`);
  }
  return executablePath;
}

/** A touch phone on the preview, which is started unless it already runs on `port`. */
export function createPreviewConfig({
  port = DEFAULT_PORT,
  expoArguments = [],
}: PreviewOptions = {}): PlaywrightTestConfig {
  const url = `http://localhost:${port}`;
  return {
    // The first page load waits for Metro to build the bundle.
    timeout: 300_000,
    expect: { timeout: 15_000 },
    fullyParallel: true,
    workers: 2,
    reporter: 'list',
    use: {
      baseURL: url,
      viewport: { width: 390, height: 844 },
      hasTouch: true,
      isMobile: true,
      actionTimeout: 15_000,
      // Not UTC−3, so that any use of the device's zone shows.
      timezoneId: 'Asia/Tokyo',
      launchOptions: {
        executablePath: findChromium(),
        // Software WebGL for the map only: it composites the page far more slowly than the CPU path.
        args: [
          '--use-angle=swiftshader',
          '--enable-unsafe-swiftshader',
          '--disable-gpu-compositing',
          '--disable-gpu-rasterization',
        ],
      },
    },
    webServer: {
      command: `npm run dev -- --localhost --port ${port} ${expoArguments.join(' ')}`,
      cwd: path.join(__dirname, '../..'),
      url,
      reuseExistingServer: process.env.CI === undefined,
      timeout: 180_000,
    },
  };
}
