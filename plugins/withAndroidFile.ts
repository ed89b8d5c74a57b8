import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

interface AndroidFile {
  /** Relative to `android/app/src`. */
  readonly relativePath: string;
  readonly contents: string;
}

/** Writes a file that Expo's Android template does not have. */
export const withAndroidFile: ConfigPlugin<AndroidFile> = (config, { relativePath, contents }) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const filePath = path.join(modConfig.modRequest.platformProjectRoot, 'app/src', relativePath);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, contents);
      return modConfig;
    },
  ]);
