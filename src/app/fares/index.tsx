import type { ReactElement } from 'react';

import { FaresScreen } from '@/features/fares/presentation/screens/fares-screen';
import { useRiderStation } from '@/features/stations/presentation/use-rider-station';

export default function FaresRoute(): ReactElement {
  return <FaresScreen riderRegion={useRiderStation()?.region} />;
}
