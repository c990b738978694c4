import type { ReactElement } from 'react';

import { IconLabel } from '@/core/components/icon-label';
import { Column } from '@/core/components/stack';

import { insertNoBreakSpaces } from '../format-trip';
import type { Note } from '../trip-notes';

/** The parent's accessibility label carries the notes, from `listSpokenNotes`. */
export function NoteList({ notes }: { readonly notes: readonly Note[] }): ReactElement | null {
  if (notes.length === 0) return null;
  return (
    <Column gap="xs">
      {notes.map(({ icon, tone, text }, index) => (
        <IconLabel key={index} icon={icon} tone={tone} text={insertNoBreakSpaces(text)} />
      ))}
    </Column>
  );
}
