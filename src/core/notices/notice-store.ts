import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppError } from '@/core/errors/app-error';

export interface NoticeAction {
  readonly title: string;
  readonly onPress: () => void;
}

export type Notice =
  | { readonly type: 'message'; readonly text: string; readonly action?: NoticeAction }
  | { readonly type: 'error'; readonly error: AppError };

export interface ConfirmationRequest {
  readonly title: string;
  readonly description?: string;
  readonly confirmTitle: string;
  readonly cancelTitle?: string;
  readonly isDestructive?: boolean;
}

export interface NoticeActions {
  /** Shows a short message over the current screen, replacing the previous one. */
  readonly showMessage: (text: string, action?: NoticeAction) => void;
  readonly showError: (error: AppError) => void;
  /** Asks the rider, and resolves to whether they confirmed. */
  readonly requestConfirmation: (request: ConfirmationRequest) => Promise<boolean>;
}

export interface NoticeState extends NoticeActions {
  readonly notice?: Notice;
  readonly confirmation?: ConfirmationRequest & { readonly answer: (isConfirmed: boolean) => void };
  readonly dismissNotice: () => void;
}

export type NoticeStore = StoreApi<NoticeState>;

export function createNoticeStore(): NoticeStore {
  return createStore<NoticeState>()((set, get) => ({
    showMessage: (text, action) => set({ notice: { type: 'message', text, action } }),
    showError: (error) => set({ notice: { type: 'error', error } }),
    dismissNotice: () => set({ notice: undefined }),
    requestConfirmation: (request) =>
      new Promise((resolve) => {
        get().confirmation?.answer(false);
        const answer = (isConfirmed: boolean): void => {
          set({ confirmation: undefined });
          resolve(isConfirmed);
        };
        set({ confirmation: { ...request, answer } });
      }),
  }));
}
