import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** The directory of an Expo project, relative to the repository root. */
export type ProjectPath = '.' | 'wear';
export type NativePlatform = 'ios' | 'android';

/** Runs the Expo CLI offline, and rejects if its exit code is not 0. */
export function runExpo(
  args: readonly string[],
  workingDirectory = ROOT_DIRECTORY,
): Promise<{ stdout: string; stderr: string }> {
  return promisify(execFile)(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: workingDirectory,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
    maxBuffer: 16 * 1024 * 1024,
  });
}

/** Calls `operation` with a new temporary directory, and removes the directory afterwards. */
export async function withTemporaryDirectory<Result>(
  operation: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'rallydot-'));
  try {
    return await operation(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}
