import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { strings } from '../../constants/strings';
import { useStores } from '../../contexts/StoresContext';
import { describeEntry } from '../../utils/historyFormat';
import { parseSetupParams } from '../../utils/routeParams';
import { formatSportAndScore } from '../../utils/scoreFormat';
import { useOpenMatch } from '../useCurrentMatch';
import { useDateContext } from '../useDateContext';
import { useGoBack } from '../useNavigationActions';

// Each hook returns `null` when a link opened its route with nothing to confirm. A dialog closes
// after its write, and the screen underneath shows the result or the failure.

export interface ConfirmationModel {
  readonly title: string;
  readonly body: string;
  readonly confirmLabel: string;
  onConfirm(): void;
  onCancel(): void;
}

const texts = strings.confirmations;

export function useEndConfirmation(): ConfirmationModel | null {
  const { abandonMatch } = useStores().matchStore.getState();
  const match = useOpenMatch();
  const goBack = useGoBack();
  if (!match) return null;

  return {
    title: texts.endTitle,
    body: texts.endBody(formatSportAndScore(match)),
    confirmLabel: strings.menu.endMatch,
    onConfirm: () => abandonMatch(match.id).then(goBack),
    onCancel: goBack,
  };
}

export function useAbandonConfirmation(): ConfirmationModel | null {
  const { matchStore } = useStores();
  const setup = parseSetupParams(useLocalSearchParams());
  const [replacedMatch] = useState(matchStore.getState().currentMatch);
  const goBack = useGoBack();
  if (!setup || replacedMatch?.status !== 'active') return null;

  const { startMatch } = matchStore.getState();
  return {
    title: texts.abandonTitle,
    body: texts.abandonBody(formatSportAndScore(replacedMatch)),
    confirmLabel: texts.abandon,
    onConfirm: () => startMatch({ ...setup, replacedMatchId: replacedMatch.id }).then(goBack),
    onCancel: goBack,
  };
}

export function useDeleteConfirmation(): ConfirmationModel | null {
  const { entries, deleteMatch } = useStores().historyStore.getState();
  const { matchId } = useLocalSearchParams();
  const [entry] = useState(entries?.find(({ id }) => id === matchId));
  const dateContext = useDateContext();
  const goBack = useGoBack();
  if (!entry) return null;

  return {
    title: texts.deleteTitle,
    body: texts.deleteBody(describeEntry(entry, dateContext)),
    confirmLabel: strings.history.delete,
    onConfirm: () => deleteMatch(entry.id).then(goBack),
    onCancel: goBack,
  };
}
