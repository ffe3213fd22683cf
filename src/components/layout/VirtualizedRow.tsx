import { type ReactNode, useEffect, useRef, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useScrollViewport } from './scrollViewport';

/** Covers the delay of a mount during a scroll, and gives a screen reader a next row to move to. */
const MOUNT_DISTANCE = 200;

interface VirtualizedRowProps {
  /** False keeps the content mounted wherever the row is. */
  isEnabled: boolean;
  isInitiallyMounted: boolean;
  /** Until the content has been mounted once. */
  estimatedHeight: number;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

/**
 * A row of a `FadingScrollView` whose content is mounted only near the viewport. FlashList does not
 * serve below a tall header, where it mounts a whole viewport of rows however few are in view.
 */
export function VirtualizedRow(props: VirtualizedRowProps) {
  const { isEnabled, isInitiallyMounted, estimatedHeight, style, testID, children } = props;
  const { contentRef, position } = useScrollViewport();
  const rowRef = useRef<View>(null);
  // Null while the content is mounted.
  const [emptyHeight, setEmptyHeight] = useState(isInitiallyMounted ? null : estimatedHeight);

  useEffect(() => {
    if (!isEnabled) return;
    function measureRow() {
      const { offsetY, viewportHeight } = position.getState();
      if (!contentRef.current || viewportHeight === 0) return;
      rowRef.current?.measureLayout(contentRef.current, (_x, y, _width, height) => {
        // In a hidden tab nothing has a size.
        if (height === 0) return;
        const distance = Math.max(offsetY - (y + height), y - (offsetY + viewportHeight));
        setEmptyHeight((previous) => (distance < MOUNT_DISTANCE ? null : (previous ?? height)));
      });
    }
    measureRow();
    return position.subscribe(measureRow);
  }, [isEnabled, contentRef, position]);

  const isMounted = !isEnabled || emptyHeight === null;
  return (
    <View ref={rowRef} testID={testID} style={[style, !isMounted && { height: emptyHeight }]}>
      {isMounted && children}
    </View>
  );
}
