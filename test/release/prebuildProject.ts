import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import {
  type NativePlatform,
  type ProjectPath,
  ROOT_DIRECTORY,
  runExpo,
  withTemporaryDirectory,
} from './expoCli';

export interface PrebuildResult {
  /** The lines that the CLI printed as warnings. */
  readonly warnings: readonly string[];
  /** `relativePath` starts at the generated `ios` or `android` directory. Throws for a missing file. */
  readFile(relativePath: string): string;
}

/** Runs `expo prebuild` in a copy of the repository, so that the work tree stays unchanged. */
export function prebuildProject(
  projectPath: ProjectPath,
  platform: NativePlatform,
): Promise<PrebuildResult> {
  return withTemporaryDirectory(async (directory) => {
    copyRepository(directory);
    const projectDirectory = path.join(directory, projectPath);
    const { stdout, stderr } = await runExpo(
      ['prebuild', '--no-install', '--platform', platform],
      projectDirectory,
    );
    const files = readFiles(path.join(projectDirectory, platform));
    return {
      warnings: `${stdout}\n${stderr}`.split('\n').filter((line) => /»|⚠|warn/i.test(line)),
      readFile(relativePath) {
        const contents = files.get(relativePath);
        if (contents === undefined) {
          throw new Error(`expo prebuild did not generate ${platform}/${relativePath}`);
        }
        return contents;
      },
    };
  });
}

function copyRepository(outputDirectory: string): void {
  const sourcePaths = execFileSync(
    'git',
    ['ls-files', '--cached', '--others', '--exclude-standard'],
    {
      cwd: ROOT_DIRECTORY,
      encoding: 'utf8',
    },
  );
  for (const sourcePath of sourcePaths.trim().split('\n')) {
    // The index still lists a deleted file until the deletion is staged.
    if (existsSync(path.join(ROOT_DIRECTORY, sourcePath))) {
      cpSync(path.join(ROOT_DIRECTORY, sourcePath), path.join(outputDirectory, sourcePath));
    }
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
  );
}

function readFiles(directory: string): Map<string, string> {
  return new Map(
    readdirSync(directory, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => path.join(entry.parentPath, entry.name))
      .map((filePath) => [path.relative(directory, filePath), readFileSync(filePath, 'utf8')]),
  );
}
