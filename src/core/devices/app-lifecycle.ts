export interface AppLifecycle {
  /** False in the background, with the screen off, and in a background task without a UI. */
  readonly isActive: () => boolean;
  /** Returns the unsubscribe function. */
  readonly onActiveChange: (listener: (isActive: boolean) => void) => () => void;
  /**
   * Reports that a system panel over the app has closed. The rider can switch location on in such
   * a panel while the app stays active. Returns the unsubscribe function.
   */
  readonly onFocus: (listener: () => void) => () => void;
}
