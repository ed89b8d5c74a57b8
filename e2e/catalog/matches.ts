import type { LaunchOptions } from '../../dev/launchOptions';

const GAMES_ONE_ALL = 'mmmmoooo';
const SIX_ALL = GAMES_ONE_ALL.repeat(6);
const TIEBREAK_TEN_ALL = SIX_ALL + 'mo'.repeat(10);
const TWO_SETS_ALL = `${TIEBREAK_TEN_ALL}mm${TIEBREAK_TEN_ALL}oo`.repeat(2);
const TWENTY_NINE_ALL = 'mo'.repeat(29);
const TEN_ALL = 'mo'.repeat(10);
const TWO_GAMES_ALL = `${TEN_ALL}mm${TEN_ALL}oo`.repeat(2);
const BEACH_SET_ALL = 'm'.repeat(24) + 'o'.repeat(24);

/** Matches to launch with. In `rallies`, `m` is a rally won by me and `o` by the opponent. */
export const MATCHES = {
  tennisUnplayed: { match: 'tennis' },
  tennisSecondSet: {
    match: 'tennis',
    rallies: `${GAMES_ONE_ALL.repeat(4)}mmmmmmmm${GAMES_ONE_ALL.repeat(2)}mmmmmomom`,
  },
  tennisAdvantage: { match: 'tennis', rallies: 'mmmmmomomoo' },
  tennisChangeover: { match: 'tennis', rallies: 'mmmm' },
  tennisTiebreakSetPoint: { match: 'tennis', rallies: `${SIX_ALL}mmmmmm` },
  tennisFifthSet: { match: 'tennis', bestOf: 5, rallies: `${TWO_SETS_ALL}${TIEBREAK_TEN_ALL}m` },
  tennisWonInFive: { match: 'tennis', bestOf: 5, rallies: `${TWO_SETS_ALL}${TIEBREAK_TEN_ALL}mm` },
  padelStarPoint: { match: 'padel', rallies: 'mo'.repeat(5) },
  beachDecidingPoint: { match: 'beachTennis', rallies: 'mo'.repeat(3) },
  beachMatchTiebreak: { match: 'beachTennis', rallies: `${BEACH_SET_ALL}mo` },
  beachLost: { match: 'beachTennis', rallies: `${BEACH_SET_ALL}${TEN_ALL}oo` },
  badmintonAtCap: {
    match: 'badminton',
    rallies: `${TWENTY_NINE_ALL}m${TWENTY_NINE_ALL}o${TWENTY_NINE_ALL}`,
  },
  badmintonWonAtCap: {
    match: 'badminton',
    rallies: `${TWENTY_NINE_ALL}m${TWENTY_NINE_ALL}o${TWENTY_NINE_ALL}m`,
  },
  squashUnplayed: { match: 'squash' },
  squashHandOut: { match: 'squash', rallies: `${TWO_GAMES_ALL}${TEN_ALL}m` },
  squashLostInFive: { match: 'squash', rallies: `${TWO_GAMES_ALL}${TEN_ALL}oo` },
  tableTennisFifthGame: { match: 'tableTennis', rallies: `${TWO_GAMES_ALL}${TEN_ALL}mo` },
  pickleballUnplayed: { match: 'pickleball' },
  pickleballMatchPoint: { match: 'pickleball', rallies: `${'m'.repeat(10)}${'o'.repeat(11)}mmmo` },
  racquetballTiebreaker: { match: 'racquetball', rallies: 'm'.repeat(15) + 'o'.repeat(15) },
} as const satisfies Record<string, LaunchOptions>;
