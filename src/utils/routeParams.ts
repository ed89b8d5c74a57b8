import { SPORT_CATALOG } from '../constants/sports';
import { SIDES, SPORTS } from '../scoring';
import type { StartOptions } from '../services/match/lifecycleCommands';

/** Returns `null` for an unknown sport; any other missing or unknown value gets its default. */
export function parseSetupParams(params: Record<string, unknown>): StartOptions | null {
  const sport = SPORTS.find((candidate) => candidate === params.sport);
  if (!sport) return null;
  const { formats } = SPORT_CATALOG[sport];
  return {
    sport,
    bestOf: formats.find((format) => format === Number(params.bestOf)) ?? formats[0],
    firstServer: SIDES.find((side) => side === params.firstServer) ?? 'me',
  };
}
