import * as v from 'valibot';
import { HINTS, NOTICES, PHASES, SERVE_SIDES, SIDES, type ScoreState } from '../../scoring';
import { parseOrNull } from './columns';

const bySideSchema = v.object({ me: v.number(), opp: v.number() });

const cachedScoreSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    points: bySideSchema,
    games: bySideSchema,
    sets: v.array(v.object({ ...bySideSchema.entries, tiebreak: v.optional(bySideSchema) })),
    server: v.picklist(SIDES),
    serveSide: v.nullable(v.picklist(SERVE_SIDES)),
    serverNumber: v.nullable(v.picklist([1, 2])),
    phase: v.picklist(PHASES),
    deuceCount: v.number(),
    hint: v.nullable(v.picklist(HINTS)),
    notice: v.nullable(v.picklist(NOTICES)),
    winner: v.nullable(v.picklist(SIDES)),
  }),
);

/** Returns `null` when `json` is not a `ScoreState`. */
export function parseCachedScore(json: string): ScoreState | null {
  return parseOrNull(cachedScoreSchema, json);
}
