export interface ChoiceOption<Value extends string> {
  readonly value: Value;
  readonly title: string;
  /** What a screen reader says, when `title` is abbreviated. */
  readonly label?: string;
}

export interface SingleChoiceProps<Value extends string> {
  /** Names the group for a screen reader. */
  readonly label: string;
  readonly options: readonly ChoiceOption<Value>[];
  readonly value: Value | undefined;
  readonly onChange: (value: Value) => void;
}
