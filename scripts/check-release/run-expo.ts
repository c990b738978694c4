import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const ROOT_DIRECTORY = path.join(__dirname, '../..');
/** A reserved name that resolves nowhere: the check builds nothing that is meant to run. */
export const CHECK_DATA_URL = 'https://example.invalid';

/** Runs one of the `expo` package's executables offline, and returns its standard output. */
export function runExpo(
  executableName: 'cli' | 'autolinking',
  commandArguments: readonly string[],
  workingDirectory = ROOT_DIRECTORY,
): string {
  const executablePath = require.resolve(`expo/bin/${executableName}`);
  return execFileSync(process.execPath, [executablePath, ...commandArguments], {
    cwd: workingDirectory,
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_DATA_URL: CHECK_DATA_URL,
    },
  });
}
