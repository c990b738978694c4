import { commonMessages } from '@/core/i18n/common-messages';
import { useMessages } from '@/core/i18n/use-messages';
import { useNotices } from '@/core/notices/use-notices';
import type { RecordListStore, StoredRecord } from '@/core/storage/record-list-store';

/** Returns a function that deletes a record, offers to undo that, and resolves to its success. */
export function useDeleteRecord<Item extends StoredRecord>(
  store: RecordListStore<Item>,
  deletedText: string,
): (record: Item) => Promise<boolean> {
  const { showMessage, showError } = useNotices();
  const { undo } = useMessages(commonMessages);

  return async (record) => {
    const { save, remove } = store.getState();
    const result = await remove(record.id).orTee(showError);
    if (result.isErr()) return false;
    showMessage(deletedText, { title: undo, onPress: () => void save(record).orTee(showError) });
    return true;
  };
}
