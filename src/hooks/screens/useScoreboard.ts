import { router } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { strings } from '../../constants/strings';
import { useServices } from '../../contexts/ServicesContext';
import { useStores } from '../../contexts/StoresContext';
import {
  type BySide,
  type ScoreState,
  type ServeChoice,
  type Side,
  countSetsWon,
  getServeChoice,
  hasSets,
} from '../../scoring';
import { IDLE_TIMEOUT_MS } from '../../services/idleTimeout';
import type { MatchDetail } from '../../services/match/matchDetail';
import { type RecordingStatus, getRecordingStatus } from '../../services/workout/workoutLifecycle';
import { type HintLineContent, getHintLineContent } from '../../utils/hintLine';
import { formatPoints } from '../../utils/scoreFormat';
import { describeScore, describeSide } from '../../utils/scoreSpeech';
import { useAnnouncement } from '../useAnnouncement';
import { useHasElapsed } from '../useHasElapsed';
import { useMessageText } from '../useMessage';
import { useReplaceWhen } from '../useNavigationActions';
import { type RallyInput, useRallyInputs } from '../useRallyInputs';

export interface ServeDotModel {
  /** As seen on the screen, so mirrored on the opponent's half. */
  readonly position: 'left' | 'center' | 'right';
  readonly letter: string | null;
}

export interface HalfModel {
  readonly side: Side;
  readonly points: string;
  readonly tallies: readonly { readonly label: string; readonly count: number }[];
  readonly rallyCount: number;
  readonly serveDot: ServeDotModel | null;
  readonly accessibilityValue: string;
  readonly input: RallyInput;
}

export interface ServeChoiceModel {
  readonly label: string;
  readonly shortLabel: string;
  onPress(): void;
}

export interface ScoreboardModel {
  readonly match: MatchDetail;
  readonly halves: BySide<HalfModel>;
  readonly hintLine: HintLineContent;
  readonly serveChoice: ServeChoiceModel | null;
  readonly recordingStatus: RecordingStatus | null;
  readonly message: string | null;
  readonly canUndo: boolean;
  onUndo(): void;
  onOpenMenu(): void;
}

function openMenu(): void {
  router.navigate('/menu');
}

function getServeDot({ server, serveSide }: ScoreState): ServeDotModel {
  if (!serveSide) return { position: 'center', letter: null };
  const isOnScreenRight = (serveSide === 'right') === (server === 'me');
  return {
    position: isOnScreenRight ? 'right' : 'left',
    letter: strings.score.serveSideLetters[serveSide],
  };
}

function createHalfModel(match: MatchDetail, side: Side, input: RallyInput): HalfModel {
  const { score, events } = match;
  const sets = { label: strings.score.sets, count: countSetsWon(score.sets)[side] };
  const games = { label: strings.score.games, count: score.games[side] };
  return {
    side,
    points: formatPoints(match)[side],
    tallies: hasSets(match.ruleVersion) ? [sets, games] : [games],
    rallyCount: events.filter((event) => event.kind === 'point' && event.side === side).length,
    serveDot: score.server === side ? getServeDot(score) : null,
    accessibilityValue: describeSide(match, side),
    input,
  };
}

function getChoiceLabels(choice: ServeChoice) {
  return choice.kind === 'serveSideChoice'
    ? strings.scoreboard.serveSideChoices[choice.serveSide]
    : strings.scoreboard.serverChoices[choice.side];
}

function useKeepScreenOn(match: MatchDetail): void {
  const { keepAwake } = useServices();
  const keepScreenOn = useStore(useStores().settingsStore, (state) => state.settings.keepScreenOn);
  const isIdle = useHasElapsed(IDLE_TIMEOUT_MS, match.eventRevision);
  const shouldHold = keepScreenOn && !isIdle && match.status === 'active';

  useEffect(() => {
    if (!shouldHold) return;
    keepAwake.acquire('scoreboard');
    return () => keepAwake.release('scoreboard');
  }, [shouldHold, keepAwake]);
}

export function useScoreboard(match: MatchDetail): ScoreboardModel {
  const { id, status } = match;
  const { appendEvent, undoEvent } = useStores().matchStore.getState();
  const inputs = useRallyInputs((side) => appendEvent(id, { kind: 'point', side }), openMenu);
  const choice = getServeChoice(match.state);

  useKeepScreenOn(match);
  useAnnouncement(status === 'active' ? describeScore(match) : null);
  useReplaceWhen(status !== 'active', '/summary');

  return {
    match,
    halves: {
      me: createHalfModel(match, 'me', inputs.me),
      opp: createHalfModel(match, 'opp', inputs.opp),
    },
    hintLine: getHintLineContent(match),
    serveChoice: choice && { ...getChoiceLabels(choice), onPress: () => appendEvent(id, choice) },
    recordingStatus: getRecordingStatus(match.workouts),
    message: useMessageText(),
    canUndo: match.events.length > 0,
    onUndo: () => undoEvent(id),
    onOpenMenu: openMenu,
  };
}
