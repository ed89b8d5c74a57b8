import type { ReactElement } from 'react';
import { ProblemScreen } from '../components/shared/ProblemScreen';

export default function NotFoundRoute(): ReactElement {
  return <ProblemScreen problem="unknownRoute" />;
}
