import type { ReactElement } from 'react';

import { FareCardScreen } from '@/features/fares/presentation/screens/fare-card-screen';
import { useRiderStation } from '@/features/stations/presentation/use-rider-station';

export default function FareCardRoute(): ReactElement {
  return <FareCardScreen riderRegion={useRiderStation()?.region} />;
}
