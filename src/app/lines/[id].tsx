import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LineScreen } from '@/features/lines/presentation/screens/line-screen';

export default function LineRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <LineScreen lineId={id} />;
}
