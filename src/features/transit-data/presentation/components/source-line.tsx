import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement } from 'react';

import { AppIcon } from '@/core/components/app-icon';
import { AppText } from '@/core/components/app-text';
import { Row } from '@/core/components/stack';
import { Touchable } from '@/core/components/touchable';
import { commonMessages } from '@/core/i18n/common-messages';
import { defineMessages } from '@/core/i18n/messages';
import { useMessages } from '@/core/i18n/use-messages';
import { useOpenWebPage } from '@/core/navigation/use-open-web-page';
import { sizes } from '@/core/theme/tokens';
import { formatFullDate } from '@/core/time/time';

import type { SourceRef } from '../../domain/source-ref';

const sourceMessages = defineMessages({
  en: { source: 'Source', checked: 'checked' },
  pt: { source: 'Fonte', checked: 'conferido' },
});

interface SourceLineProps {
  readonly source: SourceRef;
  /** Replaces the word "Source" where one block has several sources. */
  readonly subject?: string;
}

/** Says who published a fact and when it was read, and links to it. */
export function SourceLine({ source, subject }: SourceLineProps): ReactElement {
  const messages = useMessages(sourceMessages);
  const { estimate } = useMessages(commonMessages);
  const openWebPage = useOpenWebPage();
  const { label, url, checkedAt, isEstimate } = source;
  const text = [
    `${subject ?? messages.source}: ${label}`,
    `${messages.checked} ${formatFullDate(checkedAt)}`,
    ...(isEstimate ? [estimate] : []),
  ].join(' · ');
  const caption = (
    <AppText variant="caption" tone="secondaryText">
      {text}
    </AppText>
  );

  if (url === undefined) return caption;
  return (
    <Touchable role="link" label={text} onPress={() => openWebPage(url)}>
      <Row gap="xs">
        {caption}
        <AppIcon icon={ArrowUpRight} size={sizes.iconSmall} tone="secondaryText" />
      </Row>
    </Touchable>
  );
}
