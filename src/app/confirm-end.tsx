import type { ReactElement } from 'react';
import { Confirmation } from '../components/shared/Confirmation';
import { ProblemScreen } from '../components/shared/ProblemScreen';
import { useEndConfirmation } from '../hooks/screens/useConfirmations';

export default function ConfirmEndRoute(): ReactElement {
  const confirmation = useEndConfirmation();
  return confirmation ? (
    <Confirmation {...confirmation} />
  ) : (
    <ProblemScreen problem="noActiveMatch" />
  );
}
