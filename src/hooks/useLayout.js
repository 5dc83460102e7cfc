import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TWO_PANE_MIN_WIDTH } from '../theme/metrics.js';
import { useValueAfterOverlays } from './useOverlays.js';

const WIDE_DETAIL_MIN_WIDTH = 600;
const SHORT_MAX_HEIGHT = 500;
const COMPACT_MAX_WIDTH = 300;

/** How the window divides into panes. With one pane, list and detail both have the full width. */
export function useLayout() {
  const { width: windowWidth, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  // Moving a list to another pane remounts it, which would discard its open sheet or dialog.
  const width = useValueAfterOverlays(windowWidth - insets.left - insets.right);
  const isTwoPane = width >= TWO_PANE_MIN_WIDTH;
  const listWidth = isTwoPane ? Math.min(420, Math.max(360, Math.round(width * 0.36))) : width;
  const detailWidth = isTwoPane ? width - listWidth : width;
  return {
    isTwoPane,
    isShort: height < SHORT_MAX_HEIGHT,
    listWidth,
    detailWidth,
    isDetailWide: detailWidth / fontScale >= WIDE_DETAIL_MIN_WIDTH,
    isDetailCompact: detailWidth / fontScale < COMPACT_MAX_WIDTH,
  };
}
