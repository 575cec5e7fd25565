import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A row's size is reported late, and FlashList throws if that row is by then past the end of a list
 * that has shrunk. So a report goes to the cell's present handler, and to none once the cell is gone.
 */
export function ListCell({ onLayout, ...props }: ViewProps): ReactElement {
  const handler = useRef(onLayout);
  useLayoutEffect(() => {
    handler.current = onLayout;
    return () => (handler.current = undefined);
  }, [onLayout]);
  return <View {...props} onLayout={(event) => handler.current?.(event)} />;
}
