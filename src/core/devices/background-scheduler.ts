export interface BackgroundScheduler {
  /**
   * Defines the refresh task, whose `handler` resolves to whether it succeeded. Must be called
   * while the entry module is being evaluated.
   */
  readonly defineRefreshTask: (handler: () => Promise<boolean>) => void;
  /** Asks the system to run the refresh task about hourly. Never rejects. */
  readonly registerRefreshTask: () => Promise<void>;
}
