export interface AppLifecycle {
  /** False in the background, with the screen off, and in a background task without a UI. */
  readonly isActive: () => boolean;
  /** Returns the unsubscribe function. */
  readonly onActiveChange: (listener: (isActive: boolean) => void) => () => void;
}
