import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { SourceRef } from '../../domain/source-ref';
import { SourceLine } from './source-line';

/** One `SourceLine` for each distinct source of a block. */
export function SourceLines({ sources }: { readonly sources: readonly SourceRef[] }): ReactElement {
  const sourcesByKey = new Map(sources.map((source) => [JSON.stringify(source), source]));
  return (
    <View>
      {[...sourcesByKey].map(([key, source]) => (
        <SourceLine key={key} source={source} />
      ))}
    </View>
  );
}
