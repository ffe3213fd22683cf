import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/tokens';

import { SHEET_PADDING } from './Sheet';

/** The content of a sheet with `layout="list"`. It mounts only the rows in view. */
export function SheetList<Item>(props: FlashListProps<Item>) {
  const insets = useSafeAreaInsets();
  return (
    <FlashList
      renderScrollComponent={useBottomSheetScrollableCreator()}
      contentContainerStyle={{
        paddingHorizontal: SHEET_PADDING,
        paddingBottom: insets.bottom + SPACING.section,
      }}
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
