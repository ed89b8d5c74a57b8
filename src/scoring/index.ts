export { type MatchState, applyEvent, applyEvents, createInitialState } from './matchState';
export { hasSets, hasStarPoint } from './rules';
export { getScoreState, replayEvents } from './scoreState';
export { selectRuleVersion } from './selectRuleVersion';
export { getServeChoice } from './serveChoice';
export { countSetsWon, getLeader, getOpponent, getTotal } from './sides';
export { type MatchStatistics, type SideStatistics, computeStatistics } from './statistics';
export * from './types';
