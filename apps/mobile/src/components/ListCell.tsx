import { useLayoutEffect, useRef, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

interface ListCellProps extends ViewProps {
  ref?: Ref<View>;
}

/**
 * The `CellRendererComponent` of every FlashList. A layout event can arrive after the data has
 * shrunk, and the handler of the earlier render then throws on its stale index.
 * https://github.com/Shopify/flash-list/issues/2291
 */
export function ListCell({ ref, style, onLayout, children }: ListCellProps) {
  const currentHandlerRef = useRef(onLayout);

  useLayoutEffect(() => {
    currentHandlerRef.current = onLayout;
    return () => {
      currentHandlerRef.current = undefined;
    };
  }, [onLayout]);

  return (
    <View
      ref={ref}
      style={style}
      onLayout={event => currentHandlerRef.current?.(event)}
    >
      {children}
    </View>
  );
}
