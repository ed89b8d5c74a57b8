import { millisecondsInMinute } from 'date-fns/constants';
import { router, useIsFocused, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { ruleTexts, sportNames } from '../../constants/sportStrings';
import { strings } from '../../constants/strings';
import { useStores } from '../../contexts/StoresContext';
import { SPORTS, type Sport, selectRuleVersion } from '../../scoring';
import type { MatchDetail } from '../../services/match/matchDetail';
import { canUndoWin } from '../../services/match/scoringCommands';
import { formatScore } from '../../utils/scoreFormat';
import { useActiveMatchWhileFocused } from '../useCurrentMatch';
import { useNow } from '../useNow';

export interface ResumeModel {
  readonly match: MatchDetail;
  readonly accessibilityLabel: string;
  onPress(): void;
}

export interface SportOption {
  readonly sport: Sport;
  readonly name: string;
  readonly ruleSummary: string;
  readonly isLastPlayed: boolean;
  onPress(): void;
}

export interface SportPickerModel {
  readonly resume: ResumeModel | null;
  readonly sports: readonly SportOption[];
  readonly matchCount: number;
  onOpenHistory(): void;
  onOpenSettings(): void;
}

function createResumeModel(match: MatchDetail): ResumeModel {
  return {
    match,
    accessibilityLabel: strings.picker.resumeLabel(
      sportNames[match.sport],
      formatScore(match),
      strings.sides[match.score.server],
    ),
    onPress: () => router.navigate('/scoreboard'),
  };
}

export function useSportPicker(): SportPickerModel {
  const { settingsStore, historyStore, matchStore } = useStores();
  const isFocused = useIsFocused();
  const activeMatch = useActiveMatchWhileFocused();
  const lastSport = useStore(settingsStore, (state) => state.settings.lastSport);
  const matchCount = useStore(historyStore, (state) => state.entries?.length ?? 0);
  const today = new Date(useNow(millisecondsInMinute));

  useEffect(() => {
    if (isFocused) void historyStore.getState().refreshHistory();
  }, [isFocused, historyStore]);

  const navigation = useNavigation();
  // This screen mounts once, at launch: a force-quit on the Summary of a win returns to it.
  useEffect(() => {
    const { currentMatch } = matchStore.getState();
    if (currentMatch && canUndoWin(currentMatch) && navigation.isFocused()) {
      router.navigate('/summary');
    }
  }, [matchStore, navigation]);

  return {
    resume: activeMatch && createResumeModel(activeMatch),
    sports: SPORTS.map((sport) => ({
      sport,
      name: sportNames[sport],
      ruleSummary: ruleTexts[selectRuleVersion(sport, today)].summary,
      isLastPlayed: sport === lastSport,
      onPress: () => router.navigate(`/setup/${sport}`),
    })),
    matchCount,
    onOpenHistory: () => router.navigate('/history'),
    onOpenSettings: () => router.navigate('/settings'),
  };
}
