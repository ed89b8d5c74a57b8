import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { sportNames } from '../../constants/sportStrings';
import { strings } from '../../constants/strings';
import { useStores } from '../../contexts/StoresContext';
import type { ScoredMatch } from '../../services/match/matchDetail';
import { formatMatchDate } from '../../utils/dateFormat';
import { parseSetupParams } from '../../utils/routeParams';
import { formatLabeledScore, getPlayedColumns } from '../../utils/scoreFormat';
import { useOpenMatch } from '../useCurrentMatch';
import { useDateContext } from '../useDateContext';
import { useHasElapsed } from '../useHasElapsed';
import { useGoBack } from '../useNavigationActions';

// Each hook returns `null` when a link opened its route with nothing to confirm. A dialog closes
// after its write, and the screen underneath shows the result or the failure.

/** The confirming button can appear under the finger that opened it, so it ignores a double tap. */
export const CONFIRM_DELAY_MS = 500;

export interface ConfirmationModel {
  readonly title: string;
  /** The sport and score of the match in question. */
  readonly subject: string;
  readonly body: string;
  readonly confirmLabel: string;
  readonly canConfirm: boolean;
  onConfirm(): void;
  onCancel(): void;
}

const texts = strings.confirmations;

function formatSubject(match: ScoredMatch): string {
  return formatLabeledScore(sportNames[match.sport], getPlayedColumns(match), 2);
}

export function useEndConfirmation(): ConfirmationModel | null {
  const { abandonMatch } = useStores().matchStore.getState();
  const match = useOpenMatch();
  const canConfirm = useHasElapsed(CONFIRM_DELAY_MS);
  const goBack = useGoBack();
  if (!match) return null;

  return {
    title: texts.endTitle,
    subject: formatSubject(match),
    body: texts.abandonBody,
    confirmLabel: strings.menu.endMatch,
    canConfirm,
    onConfirm: () => abandonMatch(match.id).then(goBack),
    onCancel: goBack,
  };
}

export function useAbandonConfirmation(): ConfirmationModel | null {
  const { matchStore } = useStores();
  const setup = parseSetupParams(useLocalSearchParams());
  const [replacedMatch] = useState(matchStore.getState().currentMatch);
  const canConfirm = useHasElapsed(CONFIRM_DELAY_MS);
  const goBack = useGoBack();
  if (!setup || replacedMatch?.status !== 'active') return null;

  const { startMatch } = matchStore.getState();
  return {
    title: texts.abandonTitle,
    subject: formatSubject(replacedMatch),
    body: texts.abandonBody,
    confirmLabel: texts.abandon,
    canConfirm,
    onConfirm: () => startMatch({ ...setup, replacedMatchId: replacedMatch.id }).then(goBack),
    onCancel: goBack,
  };
}

export function useDeleteConfirmation(): ConfirmationModel | null {
  const { entries, deleteMatch } = useStores().historyStore.getState();
  const { matchId } = useLocalSearchParams();
  const [entry] = useState(entries?.find(({ id }) => id === matchId));
  const dateContext = useDateContext();
  const canConfirm = useHasElapsed(CONFIRM_DELAY_MS);
  const goBack = useGoBack();
  if (!entry) return null;

  return {
    title: texts.deleteTitle,
    subject: entry.match ? formatSubject(entry.match) : strings.history.unreadableMatch,
    body: texts.deleteBody(formatMatchDate(entry.startedAt, dateContext)),
    confirmLabel: strings.history.delete,
    canConfirm,
    onConfirm: () => deleteMatch(entry.id).then(goBack),
    onCancel: goBack,
  };
}
