import type { ReactElement } from 'react';
import { Confirmation } from '../components/shared/Confirmation';
import { ProblemScreen } from '../components/shared/ProblemScreen';
import { useDeleteConfirmation } from '../hooks/screens/useConfirmations';

export default function ConfirmDeleteRoute(): ReactElement {
  const confirmation = useDeleteConfirmation();
  return confirmation ? (
    <Confirmation {...confirmation} />
  ) : (
    <ProblemScreen problem="unknownMatch" />
  );
}
