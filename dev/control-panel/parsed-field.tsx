import { type ReactElement, useState } from 'react';

import { TextField } from '@/core/components/text-field';

interface ParsedFieldProps<Value> {
  readonly label: string;
  readonly example: string;
  /** Returns undefined for invalid text. */
  readonly parse: (text: string) => Value | undefined;
  readonly onSubmit: (value: Value) => void;
}

/** A text field that applies its value on Enter. */
export function ParsedField<Value>({
  label,
  example,
  parse,
  onSubmit,
}: ParsedFieldProps<Value>): ReactElement {
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);

  function submitText(): void {
    const value = parse(text);
    setIsInvalid(value === undefined);
    if (value === undefined) return;
    setText('');
    onSubmit(value);
  }

  return (
    <TextField
      label={label}
      placeholder={example}
      error={isInvalid ? `Expected a value like ${example}` : undefined}
      value={text}
      autoCorrect={false}
      returnKeyType="done"
      onChangeText={setText}
      onSubmitEditing={submitText}
    />
  );
}
