import notices from '@assets/open-source-notices.json';
import type { ReactElement } from 'react';

import { DividedList } from '@/core/components/divided-list';
import { Page } from '@/core/components/page';
import { useMessages } from '@/core/i18n/use-messages';
import { aboutMessages } from '@/features/settings/about-messages';

import { LicenceRow } from './_licence-row';

export function OpenSourceScreen(): ReactElement {
  const { openSource } = useMessages(aboutMessages);
  return (
    <Page {...openSource}>
      <DividedList>
        {notices.map((notice, index) => (
          <LicenceRow key={index} notice={notice} />
        ))}
      </DividedList>
    </Page>
  );
}
