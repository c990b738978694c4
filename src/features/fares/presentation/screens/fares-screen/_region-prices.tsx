import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Card } from '@/core/components/card';
import { DividedList } from '@/core/components/divided-list';
import { Section } from '@/core/components/section';
import { Column } from '@/core/components/stack';
import { useMessages } from '@/core/i18n/use-messages';
import { spacing } from '@/core/theme/tokens';
import { listTransferPrices } from '@/features/fares/domain/transfer-prices';
import { fareMessages } from '@/features/fares/messages';
import { getStation } from '@/features/transit-data/domain/transit-data';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

import { BlockSources } from './_block-sources';
import { LineFareRow } from './_line-fare-row';
import { TransferRow } from './_transfer-row';

const styles = StyleSheet.create({ card: { gap: 0, paddingBottom: spacing.xs } });

export function RegionPrices({ region }: { readonly region: string }): ReactElement {
  const data = useTransitData();
  const messages = useMessages(fareMessages);
  const lineFares = data.timetable.lines
    .filter((line) => line.region === region)
    .map((line) => ({ line, fare: data.rules.fares.find(({ lineId }) => lineId === line.id) }));
  const transfers = listTransferPrices(data, region);

  return (
    <Section title={region}>
      <Column>
        <DividedList>
          {lineFares.map(({ line, fare }) => (
            <LineFareRow key={line.id} line={line} fare={fare} />
          ))}
        </DividedList>
        <BlockSources
          facts={lineFares.flatMap(({ line, fare }) =>
            fare === undefined ? [] : { subject: line.shortName, source: fare.source },
          )}
        />
      </Column>
      {transfers.length > 0 && (
        <Card style={styles.card}>
          <AppText variant="headline" role="heading">
            {messages.transfers}
          </AppText>
          <DividedList>
            {transfers.map((transfer) => (
              <TransferRow
                key={`${transfer.fromLine} ${transfer.toLine} ${transfer.stationId}`}
                transfer={transfer}
              />
            ))}
          </DividedList>
          <BlockSources
            facts={transfers.map(({ stationId, source }) => ({
              subject: getStation(data, stationId).name,
              source,
            }))}
          />
        </Card>
      )}
    </Section>
  );
}
