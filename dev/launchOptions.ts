import { getLinkingURL, parse } from 'expo-linking';
import * as v from 'valibot';
import { SIDES, SPORTS } from '../src/scoring';
import { RECORDER_MODES } from '../test/fakes/workoutRecorder';

const STORAGE_KEY = 'rallydot-launch-options';
const numberParam = v.pipe(v.string(), v.digits(), v.toNumber());

/** Documented in docs/development.md. */
const launchOptionsSchema = v.partial(
  v.object({
    watch: numberParam,
    recorder: v.picklist(Object.keys(RECORDER_MODES) as (keyof typeof RECORDER_MODES)[]),
    date: v.pipe(v.string(), v.isoDateTime()),
    fault: v.picklist(['open', 'newer', 'read', 'write', 'render']),
    sample: v.picklist(['history', 'unreadable']),
    benchEvents: v.pipe(numberParam, v.minValue(240), v.multipleOf(60)),
    match: v.picklist(SPORTS),
    bestOf: numberParam,
    firstServer: v.picklist(SIDES),
    rallies: v.pipe(v.string(), v.regex(/^[mo]*$/)),
    workout: v.literal('on'),
  }),
);

export type LaunchOptions = v.InferOutput<typeof launchOptionsSchema>;

/**
 * Reads the options from the launch URL. Navigation drops them from the address bar, so a browser
 * tab keeps the device's options (`watch`, `recorder`) for its reloads.
 */
export function readLaunchOptions(): LaunchOptions {
  const url = getLinkingURL();
  const urlOptions = v.parse(launchOptionsSchema, (url && parse(url).queryParams) ?? {});
  const tabStorage: Storage | undefined = globalThis.sessionStorage;
  const options: LaunchOptions = {
    ...JSON.parse(tabStorage?.getItem(STORAGE_KEY) ?? '{}'),
    ...urlOptions,
  };
  tabStorage?.setItem(
    STORAGE_KEY,
    JSON.stringify({ watch: options.watch, recorder: options.recorder }),
  );
  return options;
}
