import { useLayoutEffect, useRef, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * Holds one row. A measurement can arrive after its row has moved or gone, and FlashList throws
 * when it is told about a place that the list no longer has.
 */
export function ListCell({ onLayout, ...view }: ViewProps & { ref?: Ref<View> }) {
  const current = useRef(onLayout);
  useLayoutEffect(() => {
    current.current = onLayout;
    return () => void (current.current = undefined);
  }, [onLayout]);
  return <View {...view} onLayout={(event) => current.current?.(event)} />;
}
