import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { sizes } from '@/core/theme/tokens';
import { createStylesHook } from '@/core/theme/use-theme';

const useStyles = createStylesHook((colors) => ({
  divider: { height: sizes.divider, backgroundColor: colors.divider },
}));

export function Divider(): ReactElement {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

/** Draws a divider between its children. */
export function DividedList({ children }: { readonly children: ReactNode }): ReactElement {
  return (
    <View>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}
