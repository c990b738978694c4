import { createDependencyContext } from '@/core/dependency-context';

import type { NoticeActions, NoticeStore } from './notice-store';

export const { bindValue: bindNoticeStore, useValue: useNoticeStore } =
  createDependencyContext<NoticeStore>('NoticeStore');

/** The returned functions are stable, and using them causes no re-render. */
export function useNotices(): NoticeActions {
  return useNoticeStore().getInitialState();
}
