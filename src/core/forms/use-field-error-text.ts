import { useMessages } from '@/core/i18n/use-messages';
import { type FieldErrorKey, fieldErrorMessages } from '@/core/validation/weekly-trip';

export function useFieldErrorText(error: FieldErrorKey | undefined): string | undefined {
  const messages = useMessages(fieldErrorMessages);
  return error === undefined ? undefined : messages[error];
}
