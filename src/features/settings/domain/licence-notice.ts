/** One licence text and the components that ship under it; built by `npm run notices:build`. */
export interface LicenceNotice {
  /** An SPDX identifier or expression. */
  readonly name: string;
  readonly holders: readonly {
    /** Empty when the components state none, or when `text` contains it. */
    readonly copyright: string;
    readonly components: readonly string[];
  }[];
  readonly text: string;
}
