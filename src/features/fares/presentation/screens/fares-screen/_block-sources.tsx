import type { ReactElement } from 'react';

import { getItem, groupItems } from '@/core/collections';
import { Column } from '@/core/components/stack';
import { formatList } from '@/core/i18n/format';
import { useLanguage } from '@/core/i18n/use-messages';
import type { SourceRef } from '@/features/transit-data/domain/source-ref';
import { SourceLine } from '@/features/transit-data/presentation/components/source-line';

interface BlockSourcesProps {
  readonly facts: readonly { readonly subject: string; readonly source: SourceRef }[];
}

/** One line for each distinct source. Where there are several, each names what it covers. */
export function BlockSources({ facts }: BlockSourcesProps): ReactElement {
  const language = useLanguage();
  const groups = [...groupItems(facts, ({ source }) => JSON.stringify(source))];
  return (
    <Column>
      {groups.map(([key, group]) => {
        const subjects = [...new Set(group.map(({ subject }) => subject))];
        return (
          <SourceLine
            key={key}
            source={getItem(group, 0).source}
            subject={groups.length > 1 ? formatList(subjects, language) : undefined}
          />
        );
      })}
    </Column>
  );
}
