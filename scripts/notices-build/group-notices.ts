import { getItem, groupItems } from '@/core/collections';
import type { LicenceNotice } from '@/features/settings/domain/licence-notice';

import type { Component } from './read-components';

/** Copies of one licence differ in quotation marks, punctuation and emphasis. */
function getWordingKey({ text }: Component): string {
  return text.toLowerCase().replace(/[^a-z0-9]/g, '');
}

/** States each licence text once and each holder once under it. The most used text comes first. */
export function groupNotices(components: readonly Component[]): LicenceNotice[] {
  return [...groupItems(components, getWordingKey).values()]
    .sort((a, b) => b.length - a.length)
    .map((group) => ({
      name: getItem(group, 0).licenceName,
      holders: [...groupItems(group, ({ copyright }) => copyright)].map(([copyright, members]) => ({
        copyright,
        components: [...new Set(members.map(({ name }) => name))],
      })),
      text: getItem(group, 0).text,
    }));
}
