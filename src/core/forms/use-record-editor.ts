import { useState } from 'react';

import { goBack } from '@/core/navigation/go-back';
import { useNotices } from '@/core/notices/use-notices';
import type { RecordListStore, StoredRecord } from '@/core/storage/record-list-store';
import { hasFieldErrors } from '@/core/validation/weekly-trip';

import { useDeleteRecord } from './use-delete-record';
import { useDiscardGuard } from './use-discard-guard';

type FieldErrors = Readonly<Record<string, string | undefined>>;

interface RecordEditorOptions<Item extends StoredRecord, Errors extends FieldErrors> {
  readonly store: RecordListStore<Item>;
  /** Called once: returns the stored record, or a new one with its defaults. */
  readonly getInitialRecord: () => Item;
  readonly validate: (draft: Item) => Errors;
  /** The notice after a deletion. */
  readonly deletedText: string;
}

export interface RecordEditor<Item, Errors> {
  readonly draft: Item;
  /** Absent until the first attempt to save; afterwards it follows `draft`. */
  readonly errors?: Errors;
  readonly isSaving: boolean;
  readonly updateDraft: (change: Partial<Item>) => void;
  /** Saves a valid draft, then calls `onSaved`, which must leave the screen. */
  readonly saveDraft: (onSaved?: (record: Item) => void) => Promise<void>;
  /** Deletes the stored record, with undo, and goes back. */
  readonly deleteRecord: () => Promise<void>;
}

/** The state of an editor screen. An invalid draft or a failed write keeps what was entered. */
export function useRecordEditor<Item extends StoredRecord, Errors extends FieldErrors>({
  store,
  getInitialRecord,
  validate,
  deletedText,
}: RecordEditorOptions<Item, Errors>): RecordEditor<Item, Errors> {
  const { showError } = useNotices();
  const deleteWithUndo = useDeleteRecord(store, deletedText);
  const [initialRecord] = useState(getInitialRecord);
  const [draft, setDraft] = useState(initialRecord);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const liftGuard = useDiscardGuard(JSON.stringify(draft) !== JSON.stringify(initialRecord));

  return {
    draft,
    errors: hasSubmitted ? validate(draft) : undefined,
    isSaving,
    updateDraft: (change) => setDraft((current) => ({ ...current, ...change })),
    async saveDraft(onSaved = goBack) {
      setHasSubmitted(true);
      if (hasFieldErrors(validate(draft))) return;
      setIsSaving(true);
      const result = await store.getState().save(draft).orTee(showError);
      setIsSaving(false);
      if (result.isErr()) return;
      liftGuard();
      onSaved(draft);
    },
    async deleteRecord() {
      if (!(await deleteWithUndo(initialRecord))) return;
      liftGuard();
      goBack();
    },
  };
}
