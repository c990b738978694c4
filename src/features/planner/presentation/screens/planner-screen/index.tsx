import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/core/screens/not-found-screen';

import { useTripParams } from '../../use-trip-params';
import { Planner } from './_planner';

export function PlannerScreen(): ReactElement {
  const params = useTripParams();
  if (params === undefined) return <NotFoundScreen />;
  // The parameters are only initial values, so new ones start a new planner.
  return <Planner key={JSON.stringify(params)} params={params} />;
}
