import { type ReactElement, useState } from 'react';

import { Page } from '@/core/components/page';
import { SegmentedControl } from '@/core/components/segmented-control';
import { useMessages } from '@/core/i18n/use-messages';
import { fareMessages } from '@/features/fares/messages';
import { listRegions } from '@/features/transit-data/domain/transit-data';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

import { BenefitList } from './_benefit-list';
import { CardList } from './_card-list';
import { RegionPrices } from './_region-prices';

const TABS = ['prices', 'benefits'] as const;

/** `riderRegion` is passed in by the route, because `fares` may not import `stations`. */
export function FaresScreen({ riderRegion }: { readonly riderRegion?: string }): ReactElement {
  const data = useTransitData();
  const messages = useMessages(fareMessages);
  const [tab, setTab] = useState<(typeof TABS)[number]>('prices');
  return (
    <Page title={messages.title}>
      <SegmentedControl
        label={messages.title}
        options={TABS.map((value) => ({ value, title: messages.tabs[value] }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'prices' ? (
        listRegions(data, riderRegion).map((region) => (
          <RegionPrices key={region} region={region} />
        ))
      ) : (
        <>
          <BenefitList discount="half" />
          <BenefitList discount="free" />
        </>
      )}
      <CardList />
    </Page>
  );
}
