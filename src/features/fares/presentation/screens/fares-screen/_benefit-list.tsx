import { router } from 'expo-router';
import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { DividedList } from '@/core/components/divided-list';
import { Section } from '@/core/components/section';
import { SentenceView } from '@/core/components/sentence-view';
import { Column } from '@/core/components/stack';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { spacing } from '@/core/theme/tokens';
import { fareMessages } from '@/features/fares/messages';
import { getFareCardHref } from '@/features/fares/presentation/fare-card-href';
import type { FareBenefit } from '@/features/transit-data/domain/rules';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

import { BlockSources } from './_block-sources';

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  texts: { gap: spacing.xxs },
});

function BenefitRow({ benefit }: { readonly benefit: FareBenefit }): ReactElement {
  const messages = useMessages(fareMessages);
  const group = useMessages(benefit.group);
  const requirement = useMessages(benefit.requirement);
  const { cardId } = benefit;
  return (
    <Column gap="md" style={styles.row}>
      <SentenceView label={`${group}: ${requirement}`} style={styles.texts}>
        <AppText variant="headline">{group}</AppText>
        <AppText variant="callout" tone="secondaryText">
          {requirement}
        </AppText>
      </SentenceView>
      {cardId !== undefined && (
        <Button
          title={messages.howToGetCard}
          label={`${messages.howToGetCard}: ${group}`}
          icon={IdCard}
          variant="secondary"
          onPress={() => router.push(getFareCardHref(cardId))}
        />
      )}
    </Column>
  );
}

export function BenefitList({ discount }: Pick<FareBenefit, 'discount'>): ReactElement | null {
  const language = useLanguage();
  const { discounts } = useMessages(fareMessages);
  const benefits = useTransitData().rules.benefits.filter(
    (benefit) => benefit.discount === discount,
  );
  if (benefits.length === 0) return null;
  return (
    <Section title={discounts[discount]}>
      <Column>
        <DividedList>
          {benefits.map((benefit) => (
            <BenefitRow key={benefit.id} benefit={benefit} />
          ))}
        </DividedList>
        <BlockSources
          facts={benefits.map(({ group, source }) => ({ subject: group[language], source }))}
        />
      </Column>
    </Section>
  );
}
