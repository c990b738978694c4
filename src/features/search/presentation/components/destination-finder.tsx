import SearchX from 'lucide-react-native/icons/search-x';
import {
  type ReactElement,
  type ReactNode,
  useDeferredValue,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { KeyboardAvoidingView, SectionList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/core/components/app-text';
import { Divider } from '@/core/components/divided-list';
import { EmptyState } from '@/core/components/empty-state';
import { Row } from '@/core/components/stack';
import { useMessages } from '@/core/i18n/use-messages';
import { sizes, spacing } from '@/core/theme/tokens';
import { createStylesHook } from '@/core/theme/use-theme';
import { useRiderStation } from '@/features/stations/presentation/use-rider-station';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

import { type Destination, getStationOrPlace } from '../../domain/destination';
import { findMatchedAlias, searchDestinations } from '../../domain/search-destinations';
import { getSearchIndex } from '../../domain/search-index';
import { searchMessages } from '../../messages';
import type { DestinationSection } from '../use-suggestions';
import { DestinationRow } from './destination-row';
import { SearchField } from './search-field';

interface DestinationFinderProps {
  /** The back or close button. */
  readonly leading: ReactNode;
  readonly title?: string;
  readonly shouldExcludePlaces?: boolean;
  /** Shown above `suggestions`. */
  readonly shortcuts?: ReactElement;
  /** Listed until the rider types. */
  readonly suggestions: readonly DestinationSection[];
  readonly onSelect: (destination: Destination) => void;
}

/** Indexing blocks JavaScript, so it waits until the screen has appeared. */
const INDEX_DELAY_MS = 350;

/** About what fits above the keyboard. The other rows render after these have appeared. */
const VISIBLE_ROW_COUNT = 6;

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  bar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  list: { paddingHorizontal: spacing.lg },
  sectionHeader: { minHeight: sizes.touchTarget, marginTop: spacing.xs },
}));

function getDestinationKey(destination: Destination): string {
  return `${destination.type}/${getStationOrPlace(destination).id}`;
}

/** A full screen with the search field and, beneath it, the results or the suggestions. */
export function DestinationFinder({
  leading,
  title,
  shouldExcludePlaces = false,
  shortcuts,
  suggestions,
  onSelect,
}: DestinationFinderProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const messages = useMessages(searchMessages);
  const data = useTransitData();
  const region = useRiderStation()?.region;
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  const results = useMemo(
    () => searchDestinations(data, query, { region, shouldExcludePlaces }),
    [data, query, region, shouldExcludePlaces],
  );

  useEffect(() => {
    const timer = setTimeout(() => getSearchIndex(data), INDEX_DELAY_MS);
    return () => clearTimeout(timer);
  }, [data]);

  const field = (
    <SearchField
      text={text}
      placeholder={
        shouldExcludePlaces ? messages.stationPlaceholder : messages.destinationPlaceholder
      }
      // Every station is listed, so a rider who picks one may need no keyboard.
      autoFocus={!shouldExcludePlaces}
      onChangeText={setText}
    />
  );
  const resultSections = results.length === 0 ? [] : [{ key: 'results', data: results }];

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <Row gap="md" style={styles.bar}>
        {leading}
        {title === undefined ? (
          field
        ) : (
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
        )}
      </Row>
      {title !== undefined && <Row style={styles.bar}>{field}</Row>}
      {query === '' && shortcuts !== undefined && <View style={styles.bar}>{shortcuts}</View>}
      <SectionList<Destination, DestinationSection>
        // A new query starts at the top of its results.
        key={query}
        sections={query === '' ? suggestions : resultSections}
        keyExtractor={getDestinationKey}
        renderItem={({ item }) => (
          <DestinationRow
            destination={item}
            alias={findMatchedAlias(item, query)}
            onPress={() => onSelect(item)}
          />
        )}
        renderSectionHeader={({ section }) =>
          section.title === undefined ? null : (
            <Row justify="space-between" style={styles.sectionHeader}>
              <AppText variant="heading" role="heading">
                {section.title}
              </AppText>
              {section.accessory}
            </Row>
          )
        }
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            isInterrupted
            title={messages.noMatchTitle(query)}
            description={shouldExcludePlaces ? messages.noStationMatch : messages.noMatch}
            action={{ title: messages.clearText, variant: 'secondary', onPress: () => setText('') }}
          />
        }
        initialNumToRender={VISIBLE_ROW_COUNT}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + spacing.lg }]}
      />
    </KeyboardAvoidingView>
  );
}
