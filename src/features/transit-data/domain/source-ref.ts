import type { LocalizedText } from '@/core/i18n/messages';

export interface SourceRef {
  /** Who published the fact, such as "Metrofor". */
  readonly label: string;
  /** Absent when the source has no known address. */
  readonly url?: string;
  /** When the source was read: `YYYY-MM-DD`, or `YYYY-MM`. */
  readonly checkedAt: string;
  readonly isEstimate: boolean;
}

/** A data set and its licence, for the About screen. */
export interface DataCredit {
  readonly subject: LocalizedText;
  readonly licence?: string;
  readonly source: SourceRef;
}
