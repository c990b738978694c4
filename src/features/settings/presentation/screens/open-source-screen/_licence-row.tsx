import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppIcon } from '@/core/components/app-icon';
import { AppText } from '@/core/components/app-text';
import { Card } from '@/core/components/card';
import { Column, Row } from '@/core/components/stack';
import { Touchable } from '@/core/components/touchable';
import { useMessages } from '@/core/i18n/use-messages';
import { spacing } from '@/core/theme/tokens';
import { aboutMessages } from '@/features/settings/about-messages';
import type { LicenceNotice } from '@/features/settings/domain/licence-notice';

const MAX_NAMED_COMPONENT_COUNT = 3;

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.md },
  details: { gap: spacing.md, marginBottom: spacing.lg },
});

/** Names a licence, and expands to its components, their copyright lines and its text. */
export function LicenceRow({ notice }: { readonly notice: LicenceNotice }): ReactElement {
  const { componentCount } = useMessages(aboutMessages);
  const [isExpanded, setIsExpanded] = useState(false);
  const names = notice.holders.flatMap((holder) => holder.components);
  const title =
    names.length > MAX_NAMED_COMPONENT_COUNT ? componentCount(names.length) : names.join(', ');
  return (
    <>
      <Touchable
        label={`${title}, ${notice.name}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Row>
          <Column isFlexible>
            <AppText weight="medium">{title}</AppText>
            <AppText variant="caption" tone="secondaryText">
              {notice.name}
            </AppText>
          </Column>
          <AppIcon icon={isExpanded ? ChevronUp : ChevronDown} tone="secondaryText" />
        </Row>
      </Touchable>
      {isExpanded && (
        <Card style={styles.details}>
          {notice.holders.map(({ copyright, components }) => (
            <Column key={copyright} accessible>
              <AppText variant="caption" weight="semibold">
                {components.join(', ')}
              </AppText>
              {copyright !== '' && (
                <AppText variant="caption" tone="secondaryText">
                  {copyright}
                </AppText>
              )}
            </Column>
          ))}
          <AppText variant="caption">{notice.text}</AppText>
        </Card>
      )}
    </>
  );
}
