import * as fc from 'fast-check';
import {
  type RallyRun,
  buildEventsFromRuns,
  replayEachEvent,
  replayRallies,
} from '../../test/rallies';
import {
  type MatchConfig,
  type RuleVersion,
  SIDES,
  type ScoreState,
  type ScoringEvent,
  type SetScore,
  applyEvent,
  createInitialState,
  getOpponent,
  getScoreState,
  hasSets,
} from '.';

const RUN_OPTIONS = { seed: 20270104, numRuns: 25 };

/** `rareSituation` must occur in the generated matches of each format. */
const RULE_CASES: [RuleVersion, bestOfs: number[], rareSituation: Partial<ScoreState>][] = [
  ['tennis', [3, 5], { phase: 'tiebreak', points: { me: 7, opp: 7 } }],
  ['padel-star-point', [3, 5], { phase: 'starPoint' }],
  ['beach-tennis', [3, 1], { phase: 'tiebreak', points: { me: 7, opp: 7 } }],
  ['badminton-21', [3, 1], { points: { me: 29, opp: 29 } }],
  ['badminton-3x15', [3, 1], { points: { me: 20, opp: 20 } }],
  ['squash', [5, 3, 1], { points: { me: 12, opp: 12 } }],
  ['table-tennis', [5, 3, 1], { points: { me: 12, opp: 12 } }],
  ['pickleball-side-out', [1, 3], { points: { me: 12, opp: 12 } }],
  ['racquetball-side-out', [3, 1], { points: { me: 14, opp: 14 } }],
];
const FORMATS = RULE_CASES.flatMap(([ruleVersion, bestOfs, rareSituation]) =>
  bestOfs.map((bestOf) => ({ ruleVersion, bestOf, rareSituation })),
);

interface GeneratedMatch {
  readonly config: MatchConfig;
  readonly events: readonly ScoringEvent[];
}

/** Generates matches that are played to the end. */
function createMatchArbitrary(ruleVersion: RuleVersion, bestOf: number) {
  const side = fc.constantFrom(...SIDES);
  const createRun = (strategy: RallyRun['strategy'], min: number, max: number) =>
    fc.record<RallyRun>({
      strategy: fc.constant(strategy),
      side,
      rallyCount: fc.integer({ min, max }),
      takesServeChoices: fc.boolean(),
    });
  const run = fc.oneof(
    { weight: 4, arbitrary: createRun('oneSided', 1, 3) },
    { weight: 2, arbitrary: createRun('levelPoints', 1, 70) },
    createRun('levelGames', 1, 60),
    createRun('levelSets', 1, 60),
  );
  const runs = fc.array(run, { maxLength: 10 * bestOf, size: 'max' });
  return fc.tuple(side, runs, createRun('oneSided', 200, 200)).map(([firstServer, runs, last]) => {
    const config = { ruleVersion, bestOf, firstServer };
    return { config, events: buildEventsFromRuns(config, [...runs, last]) };
  });
}

function isWonByTwo(high: number, low: number, target: number): boolean {
  return high === target ? low <= target - 2 : high > target && high - low === 2;
}

function sortCounts({ me, opp }: SetScore): [high: number, low: number] {
  return me > opp ? [me, opp] : [opp, me];
}

/** `set` is a completed set, or a completed game in a sport without sets. */
function isLegalSet(set: SetScore, index: number, ruleVersion: RuleVersion): boolean {
  const [high, low] = sortCounts(set);
  const hasTiebreakTo = (target: number) =>
    set.tiebreak !== undefined &&
    isWonByTwo(...sortCounts(set.tiebreak), target) &&
    set.tiebreak.me > set.tiebreak.opp === set.me > set.opp;

  if (ruleVersion === 'beach-tennis' && index === 2) return high + low === 1 && hasTiebreakTo(10);
  switch (ruleVersion) {
    case 'tennis':
    case 'padel-star-point':
    case 'beach-tennis':
      if (high === 7 && low === 6) return hasTiebreakTo(7);
      return !set.tiebreak && high <= 7 && isWonByTwo(high, low, 6);
    case 'badminton-21':
      return (high === 30 && low === 29) || (high <= 30 && isWonByTwo(high, low, 21));
    case 'badminton-3x15':
      return (high === 21 && low === 20) || (high <= 21 && isWonByTwo(high, low, 15));
    case 'racquetball-side-out':
      return high === (index === 2 ? 11 : 15) && low < high;
    default:
      return isWonByTwo(high, low, 11);
  }
}

function isSetSportGameOver(points: SetScore, ruleVersion: RuleVersion): boolean {
  const [high, low] = sortCounts(points);
  if (ruleVersion === 'beach-tennis') return high === 4;
  return isWonByTwo(high, low, 4) || (ruleVersion === 'padel-star-point' && high === 6);
}

/** Swaps `me` and `opp` in both keys and values. */
function swapSides<Value>(value: Value): Value {
  const swapSide = (quoted: string) => (quoted === '"me"' ? '"opp"' : '"me"');
  return JSON.parse(JSON.stringify(value).replace(/"me"|"opp"/g, swapSide));
}

describe.each(FORMATS)(
  '$ruleVersion, best of $bestOf',
  ({ ruleVersion, bestOf, rareSituation }) => {
    const matchArbitrary = createMatchArbitrary(ruleVersion, bestOf);
    const checkMatches = (check: (match: GeneratedMatch) => void) =>
      fc.assert(fc.property(matchArbitrary, check), RUN_OPTIONS);

    it('generates a rare situation and the last possible set or game', () => {
      const scores = fc
        .sample(matchArbitrary, RUN_OPTIONS)
        .flatMap(({ config, events }) => replayEachEvent(config, events));

      expect(scores).toContainEqual(expect.objectContaining(rareSituation));
      expect(scores.some((score) => score.sets.length === bestOf)).toBe(true);
    });

    it('leaves each state unchanged by later events', () => {
      checkMatches(({ config, events }) => {
        let state = createInitialState(config);
        const history = events.map((event) => {
          const entry = { state, snapshot: JSON.stringify(state) };
          state = applyEvent(state, event);
          return entry;
        });

        expect(history.filter((entry) => JSON.stringify(entry.state) !== entry.snapshot)).toEqual(
          [],
        );
      });
    });

    it('restores the previous score when the last event is dropped', () => {
      const property = fc.property(matchArbitrary, fc.nat(), ({ config, events }, offset) => {
        const scores = replayEachEvent(config, events);

        for (const index of [offset % events.length, events.length - 1]) {
          expect(replayRallies(config, events.slice(0, index))).toEqual(scores[index]);
        }
      });

      fc.assert(property, RUN_OPTIONS);
    });

    it('completes each set, or game without sets, with a legal score', () => {
      checkMatches(({ config, events }) => {
        const { sets } = replayRallies(config, events);

        expect(sets.filter((set, index) => !isLegalSet(set, index, ruleVersion))).toEqual([]);
      });
    });

    if (hasSets(ruleVersion)) {
      it('completes a regular game exactly when its points are a legal result', () => {
        checkMatches(({ config, events }) => {
          const scores = replayEachEvent(config, events);

          const mismatches = events.filter((event, index) => {
            const [before, after] = scores.slice(index, index + 2);
            if (event.kind !== 'point' || !before || !after) return false;
            if (before.phase === 'tiebreak' || before.phase === 'matchTiebreak') return false;
            const points = { ...before.points, [event.side]: before.points[event.side] + 1 };
            const isComplete = after.points.me + after.points.opp === 0;
            return isComplete !== isSetSportGameOver(points, ruleVersion);
          });

          expect(mismatches).toEqual([]);
        });
      });
    }

    it('ends, with no hint or notice, as soon as the winner has the majority of bestOf', () => {
      checkMatches(({ config, events }) => {
        const { sets, winner, hint, notice } = replayRallies(config, events);
        const setWinners = sets.map((set) => (set.me > set.opp ? 'me' : 'opp'));

        expect(setWinners.filter((side) => side === winner)).toHaveLength((bestOf + 1) / 2);
        expect(setWinners.at(-1)).toBe(winner);
        expect([hint, notice]).toEqual([null, null]);
      });
    });

    it('hints matchPoint exactly when the next rally can win and is no Star or deciding point', () => {
      checkMatches(({ config, events }) => {
        let state = createInitialState(config);
        const mismatches = events.filter((event) => {
          const { hint, phase } = getScoreState(state);
          const canEnd = SIDES.some(
            (side) => getScoreState(applyEvent(state, { kind: 'point', side })).winner,
          );
          const isNamedPoint =
            phase === 'starPoint' || (ruleVersion === 'beach-tennis' && phase === 'deuce');
          state = applyEvent(state, event);
          return (hint === 'matchPoint') !== (canEnd && !isNamedPoint);
        });

        expect(mismatches).toEqual([]);
      });
    });

    it('mirrors every score when the sides are swapped', () => {
      checkMatches(({ config, events }) => {
        const swappedConfig = { ...config, firstServer: getOpponent(config.firstServer) };

        const swappedScores = replayEachEvent(swappedConfig, swapSides(events));

        expect(swapSides(swappedScores)).toEqual(replayEachEvent(config, events));
      });
    });
  },
);
