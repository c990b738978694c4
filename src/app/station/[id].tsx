import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { StationScreen } from '@/features/station-detail/presentation/screens/station-screen';

export default function StationRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <StationScreen stationId={id} />;
}
