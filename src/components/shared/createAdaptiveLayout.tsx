import type { ComponentType } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import type { FormFactor } from '../../services/services';

/** The one place where a screen chooses between its phone and its watch layout. */
export function createAdaptiveLayout<Props extends object>(
  layouts: Record<FormFactor, ComponentType<Props>>,
): ComponentType<Props> {
  return function AdaptiveLayout(props: Props) {
    const Layout = layouts[useServices().formFactor];
    return <Layout {...props} />;
  };
}
