import type { ReactElement } from 'react';
import { Confirmation } from '../components/shared/Confirmation';
import { ProblemScreen } from '../components/shared/ProblemScreen';
import { useAbandonConfirmation } from '../hooks/screens/useConfirmations';

export default function ConfirmAbandonRoute(): ReactElement {
  const confirmation = useAbandonConfirmation();
  return confirmation ? (
    <Confirmation {...confirmation} />
  ) : (
    <ProblemScreen problem="noActiveMatch" />
  );
}
