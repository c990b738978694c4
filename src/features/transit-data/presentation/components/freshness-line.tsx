import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { useMessages } from '@/core/i18n/use-messages';

import { freshnessMessages } from '../../messages';
import { formatFetchedAt } from '../use-freshness';
import { useTransitDataState } from '../use-transit-data';

const styles = StyleSheet.create({ text: { textAlign: 'center' } });

/** States the last successful refresh. */
export function FreshnessLine(): ReactElement {
  const messages = useMessages(freshnessMessages);
  const fetchedAt = useTransitDataState((state) => state.versions.timetable.fetchedAt);
  return (
    <AppText variant="caption" tone="secondaryText" style={styles.text}>
      {fetchedAt === undefined
        ? messages.neverChecked
        : messages.checked(formatFetchedAt(fetchedAt))}
    </AppText>
  );
}
