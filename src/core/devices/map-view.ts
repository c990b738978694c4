export interface MapViewProps {
  readonly accessibilityLabel: string;
}
