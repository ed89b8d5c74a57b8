import type { Hint, Notice, RuleVersion, Sport } from '../scoring';

export const sportNames: Readonly<Record<Sport, string>> = {
  tennis: 'Tennis',
  padel: 'Padel',
  beachTennis: 'Beach tennis',
  badminton: 'Badminton',
  squash: 'Squash',
  tableTennis: 'Table tennis',
  pickleball: 'Pickleball',
  racquetball: 'Racquetball',
};

export const ruleTexts: Readonly<Record<RuleVersion, { summary: string; description: string }>> = {
  tennis: {
    summary: 'Advantage, tiebreak to 7',
    description: 'Sets to 6, with advantage at deuce. At 6-6, a tiebreak to 7 decides the set.',
  },
  'padel-star-point': {
    summary: 'Star Point',
    description: 'Sets to 6, tiebreak at 6-6. At the third deuce, the Star Point decides the game.',
  },
  'beach-tennis': {
    summary: 'Deciding point, match tiebreak',
    description: 'Sets to 6, with one deciding point at deuce. At one set all, a tiebreak to 10.',
  },
  'badminton-21': {
    summary: 'Games to 21',
    description: 'Every rally scores. Games to 21, won by 2 or by the first side to 30.',
  },
  'badminton-3x15': {
    summary: 'Games to 15',
    description: 'Every rally scores. Games to 15, won by 2 or by the first side to 21.',
  },
  squash: {
    summary: 'Games to 11, best of 5',
    description: 'Every rally scores. Games to 11, won by 2. A new server chooses the box.',
  },
  'table-tennis': {
    summary: 'Games to 11, two serves each',
    description: 'Games to 11, won by 2. Two serves each, and one each from 10-10.',
  },
  'pickleball-side-out': {
    summary: 'Doubles, side-out to 11',
    description: 'Doubles. Only the serving team scores. Games to 11, won by 2, starting at 0-0-2.',
  },
  'racquetball-side-out': {
    summary: 'Games to 15, tiebreaker to 11',
    description: 'Only the server scores. Games to 15. A third game is a tiebreaker to 11.',
  },
};

export const hintTexts: Readonly<Record<Hint, string>> = {
  starPoint: 'Star Point',
  decidingPoint: 'Deciding point',
  matchPoint: 'Match point',
  setPoint: 'Set point',
  advantage: 'Advantage',
  gamePoint: 'Game point',
  deuce: 'Deuce',
  winByTwo: 'Win by two',
  tiebreak: 'Tiebreak',
  matchTiebreak: 'Match tiebreak',
};

export const noticeTexts: Readonly<Record<Notice, string>> = {
  switchEnds: 'Switch ends',
  midGameInterval: 'Interval',
  secondServer: 'Second server',
  sideOut: 'Side out',
};
