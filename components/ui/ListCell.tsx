import { type ReactElement, useLayoutEffect, useRef } from "react";
import { View, type ViewProps } from "react-native";

/**
 * A FlashList cell that drops layout events once it is unmounted. FlashList throws "index out of
 * bounds" when such an event arrives after a deletion has shortened its data.
 */
export function ListCell({
  index,
  onLayout,
  ...props
}: ViewProps & { index: number }): ReactElement {
  const onLayoutRef = useRef(onLayout);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);

  return <View {...props} onLayout={(event) => onLayoutRef.current?.(event)} />;
}
