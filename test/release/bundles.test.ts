import { exportBundle, type ExportedBundle } from './exportBundle';

const MAX_BYTECODE_BYTES = 4_500_000;
const MAX_ASSET_BYTES = 3_000_000;

const DEVELOPMENT_SOURCE = /^(dev|test)\//;
const WATCH_SOURCE = /^wear\//;
const PHONE_HEALTH_SOURCE = /health-?(kit|connect)/i;

describe.each([
  { name: 'iPhone', projectPath: '.', platform: 'ios', excludedSource: WATCH_SOURCE },
  { name: 'Android phone', projectPath: '.', platform: 'android', excludedSource: WATCH_SOURCE },
  { name: 'watch', projectPath: 'wear', platform: 'android', excludedSource: PHONE_HEALTH_SOURCE },
] as const)('the $name bundle', ({ projectPath, platform, excludedSource }) => {
  let bundle: ExportedBundle;

  beforeAll(async () => {
    bundle = await exportBundle(projectPath, platform);
  });

  it('has under 4.5 MB of Hermes bytecode', () => {
    expect(bundle.bytecodeBytes).toBeLessThan(MAX_BYTECODE_BYTES);
  });

  it('has under 3 MB of assets', () => {
    expect(bundle.assetBytes).toBeLessThan(MAX_ASSET_BYTES);
  });

  // This also proves that the paths have the form that the patterns below expect.
  it('contains the routes', () => {
    expect(bundle.sourcePaths).toContain('src/app/_layout.tsx');
  });

  it('contains no source from dev/ or test/', () => {
    expect(bundle.sourcePaths.filter((source) => DEVELOPMENT_SOURCE.test(source))).toEqual([]);
  });

  it('contains no source for the other form factor', () => {
    expect(bundle.sourcePaths.filter((source) => excludedSource.test(source))).toEqual([]);
  });
});
