export interface TimePickerProps {
  readonly title: string;
  /** `HH:MM` at UTC−3, whatever the phone's zone. */
  readonly initialTime: string;
  readonly onConfirm: (time: string) => void;
  readonly onCancel: () => void;
}
