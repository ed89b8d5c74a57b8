import { selectRuleVersion } from '.';

const BEFORE_SWITCH = new Date(2027, 0, 3, 23, 59, 59, 999);
const AT_SWITCH = new Date(2027, 0, 4);

it.each([
  ['tennis', 'tennis'],
  ['padel', 'padel-star-point'],
  ['beachTennis', 'beach-tennis'],
  ['squash', 'squash'],
  ['tableTennis', 'table-tennis'],
  ['pickleball', 'pickleball-side-out'],
  ['racquetball', 'racquetball-side-out'],
] as const)('gives %s the version %s before and after the switch', (sport, ruleVersion) => {
  expect(selectRuleVersion(sport, BEFORE_SWITCH)).toBe(ruleVersion);
  expect(selectRuleVersion(sport, AT_SWITCH)).toBe(ruleVersion);
});

it.each([
  ['a later month of an earlier year', 'badminton-21', new Date(2026, 11, 31)],
  ['the last millisecond of 3 January 2027', 'badminton-21', BEFORE_SWITCH],
  ['the first millisecond of 4 January 2027', 'badminton-3x15', AT_SWITCH],
  ['an earlier day of a later year', 'badminton-3x15', new Date(2028, 0, 1)],
])('gives badminton in %s the version %s', (_name, ruleVersion, startedAt) => {
  expect(selectRuleVersion('badminton', startedAt)).toBe(ruleVersion);
});
