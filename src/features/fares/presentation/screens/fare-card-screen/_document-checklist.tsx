import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useState } from 'react';

import { AppIcon } from '@/core/components/app-icon';
import { AppText } from '@/core/components/app-text';
import { DividedList } from '@/core/components/divided-list';
import { ListRow } from '@/core/components/list-row';
import { Section } from '@/core/components/section';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { sizes } from '@/core/theme/tokens';
import { fareMessages } from '@/features/fares/messages';
import type { FareCard } from '@/features/transit-data/domain/rules';

export function DocumentChecklist({ documents }: Pick<FareCard, 'documents'>): ReactElement {
  const language = useLanguage();
  const messages = useMessages(fareMessages);
  const [checkedIndexes, setCheckedIndexes] = useState<readonly number[]>([]);
  const progress = (
    <AppText variant="callout" tone="secondaryText">
      {messages.documentProgress(checkedIndexes.length, documents.length)}
    </AppText>
  );
  return (
    <Section title={messages.documents} accessory={progress}>
      <DividedList>
        {documents.map((document, index) => {
          const isChecked = checkedIndexes.includes(index);
          const otherIndexes = checkedIndexes.filter((other) => other !== index);
          return (
            <ListRow
              key={index}
              role="checkbox"
              aria-checked={isChecked}
              title={document[language]}
              trailing={
                <AppIcon
                  icon={isChecked ? CircleCheck : Circle}
                  size={sizes.iconLarge}
                  tone={isChecked ? 'success' : 'secondaryText'}
                />
              }
              onPress={() => setCheckedIndexes(isChecked ? otherIndexes : [...otherIndexes, index])}
            />
          );
        })}
      </DividedList>
    </Section>
  );
}
