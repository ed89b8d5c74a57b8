import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import {
  type NativePlatform,
  type ProjectPath,
  ROOT_DIRECTORY,
  runExpo,
  withTemporaryDirectory,
} from './expoCli';

export interface ExportedBundle {
  readonly bytecodeBytes: number;
  readonly assetBytes: number;
  /** The files in the source map, relative to the repository root. */
  readonly sourcePaths: readonly string[];
}

interface ExportMetadata {
  readonly fileMetadata: Record<NativePlatform, { bundle: string; assets: { path: string }[] }>;
}

/** Runs `expo export` for the release bundle of one platform. */
export function exportBundle(
  projectPath: ProjectPath,
  platform: NativePlatform,
): Promise<ExportedBundle> {
  return withTemporaryDirectory(async (outputDirectory) => {
    await runExpo(
      ['export', '--platform', platform, '--output-dir', outputDirectory, '--source-maps'],
      path.join(ROOT_DIRECTORY, projectPath),
    );
    const readJson = (filePath: string) =>
      JSON.parse(readFileSync(path.join(outputDirectory, filePath), 'utf8'));
    const getSize = (filePath: string) => statSync(path.join(outputDirectory, filePath)).size;

    const metadata: ExportMetadata = readJson('metadata.json');
    const { bundle, assets } = metadata.fileMetadata[platform];
    const sourceMap: { sources: string[] } = readJson(`${bundle}.map`);
    return {
      bytecodeBytes: getSize(bundle),
      assetBytes: assets.reduce((total, asset) => total + getSize(asset.path), 0),
      sourcePaths: sourceMap.sources.map((source) => source.replace(/^\//, '')),
    };
  });
}
