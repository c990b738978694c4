import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { DividedList } from '@/core/components/divided-list';
import { Page } from '@/core/components/page';
import { Column } from '@/core/components/stack';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { sizes, spacing } from '@/core/theme/tokens';
import { aboutMessages } from '@/features/settings/about-messages';
import { SourceLine } from '@/features/transit-data/presentation/components/source-line';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

const styles = StyleSheet.create({
  credit: { paddingTop: spacing.lg },
  // A source without a link takes the same height as one with.
  source: { minHeight: sizes.touchTarget },
});

export function DataSourcesScreen(): ReactElement {
  const language = useLanguage();
  const messages = useMessages(aboutMessages);
  const { credits } = useTransitData().timetable;
  return (
    <Page {...messages.dataSources}>
      <DividedList>
        {credits.map(({ subject, licence, source }, index) => (
          <Column key={index} style={styles.credit}>
            <Column gap="xxs" accessible>
              <AppText variant="headline">{subject[language]}</AppText>
              <AppText variant="callout" tone="secondaryText">
                {licence === undefined ? messages.noDataLicence : messages.dataLicence(licence)}
              </AppText>
            </Column>
            <Column justify="center" style={styles.source}>
              <SourceLine source={source} />
            </Column>
          </Column>
        ))}
      </DividedList>
    </Page>
  );
}
