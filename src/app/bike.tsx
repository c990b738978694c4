import type { ReactElement } from 'react';

import { BikeScreen } from '@/features/bikes/presentation/screens/bike-screen';
import { StationPickerModal } from '@/features/search/presentation/components/station-picker-modal';

export default function BikeRoute(): ReactElement {
  return <BikeScreen StationPicker={StationPickerModal} />;
}
