import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { AppIcon } from '@/core/components/app-icon';
import { getFloatingStyle } from '@/core/components/floating-style';
import { IconButton } from '@/core/components/icon-button';
import { useMessages } from '@/core/i18n/use-messages';
import { sizes, spacing, textStyles } from '@/core/theme/tokens';
import { createStylesHook, useTheme } from '@/core/theme/use-theme';

import { MAX_QUERY_LENGTH } from '../../domain/search-destinations';
import { searchMessages } from '../../messages';

interface SearchFieldProps {
  readonly text: string;
  readonly placeholder: string;
  readonly autoFocus: boolean;
  readonly onChangeText: (text: string) => void;
}

const useStyles = createStylesHook((colors) => ({
  field: {
    ...getFloatingStyle(colors),
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
  },
  input: {
    // A line height would push the text of an iOS input off its centre.
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    paddingLeft: spacing.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
  },
}));

export function SearchField({
  text,
  placeholder,
  autoFocus,
  onChangeText,
}: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { clearText } = useMessages(searchMessages);
  return (
    <View style={styles.field}>
      <AppIcon icon={Search} tone="secondaryText" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={text}
        onChangeText={onChangeText}
        placeholder={placeholder}
        placeholderTextColor={colors.secondaryText}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          icon={CircleX}
          label={clearText}
          variant="plain"
          tone="secondaryText"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
