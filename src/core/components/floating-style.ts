import type { ViewStyle } from 'react-native';

import type { Colors } from '@/core/theme/colors';
import { radii } from '@/core/theme/tokens';

/** The translucent surface of a control over the map. Android cannot blur the map's view. */
export function getFloatingStyle(colors: Colors): ViewStyle {
  return {
    backgroundColor: colors.floating,
    borderRadius: radii.lg,
    boxShadow: `0 2px 12px ${colors.shadow}`,
  };
}
