import type { ReactElement } from 'react';

import { useTravelState } from '../../use-travel';
import { ActiveTrip } from './_active-trip';
import { EndedTrip, NoTrip } from './_inactive-trip';

export function TravelScreen(): ReactElement {
  const travel = useTravelState();
  switch (travel.status) {
    case 'active':
      return <ActiveTrip travel={travel} />;
    case 'ended':
      return <EndedTrip travel={travel} />;
    case 'idle':
      return <NoTrip />;
  }
}
