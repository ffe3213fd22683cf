import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { StoreApi } from 'zustand';

import { createRequiredContext } from '@/store/createStoreContext';

/** In points, relative to a scroll view's content. */
export interface ScrollPosition {
  offsetY: number;
  viewportHeight: number;
  contentHeight: number;
}

export interface ScrollViewport {
  contentRef: RefObject<View | null>;
  position: StoreApi<ScrollPosition>;
}

export const [ScrollViewportContext, useScrollViewport] =
  createRequiredContext<ScrollViewport>('ScrollViewport');
