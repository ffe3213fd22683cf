import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { createContext, type ReactNode, useEffect, useId, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/controls/IconButton';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { RADIUS, SPACING } from '@/constants/tokens';
import { useContainerSize } from '@/hooks/useContainerSize';
import { addAlpha, createThemedStyles } from '@/theme/theme';

import { useSheetStack } from './useSheetStack';

export const SHEET_PADDING = SPACING.screen + SPACING.xs;
const MAX_SHEET_WIDTH = 560;
const TALL_SNAP_POINTS = ['92%'];
const SHEET_ANIMATION_MS = 220;
const ANIMATION_CONFIG = { duration: SHEET_ANIMATION_MS };

/** True once the surrounding sheet has slid into place. */
export const SheetSettledContext = createContext(false);

interface SheetProps {
  isOpen: boolean;
  title: string;
  icon?: LucideIcon;
  /** A control beside the close button. */
  accessory?: ReactNode;
  /** While true, a swipe or a tap outside does not close it; the close button still asks to. */
  isLocked?: boolean;
  /** `fit` is as high as its content. `tall` takes the full height, and so does `list`, for a `SheetList`. */
  layout?: 'fit' | 'tall' | 'list';
  /** The user asks to close it. Set `isOpen` to false. */
  onClose(): void;
  /** Rendered at the app's root: contexts of the screen do not reach it. Scrolls when too high. */
  children: ReactNode;
}

/** A bottom sheet above the whole app. Its content is mounted anew at each opening. */
export function Sheet(props: SheetProps) {
  const { isOpen } = props;
  const id = useId();
  const [presentation, setPresentation] = useState({ isOpen, count: 0, isMounted: isOpen });
  if (presentation.isOpen !== isOpen) {
    setPresentation({ isOpen, count: presentation.count + Number(isOpen), isMounted: true });
  }

  const isClosing = presentation.isMounted && !isOpen;
  useEffect(() => {
    if (!isClosing) return;
    const unmount = () => setPresentation((last) => ({ ...last, isMounted: false }));
    const timer = setTimeout(unmount, SHEET_ANIMATION_MS);
    return () => clearTimeout(timer);
  }, [isClosing]);

  if (!presentation.isMounted) return null;
  return (
    <Portal key={presentation.count}>
      {/* The portal host renders a list; without a key, a closing sheet shifts the others' state. */}
      <SheetPanel key={`${id}-${presentation.count}`} {...props} />
    </Portal>
  );
}

function SheetPanel(props: SheetProps) {
  const { isOpen, title, isLocked, layout = 'fit', onClose, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [{ width }, onLayout] = useContainerSize();
  const [isSettled, setIsSettled] = useState(false);
  const isTopSheet = useSheetStack(isOpen, onClose);

  useEffect(() => {
    if (isOpen) return;
    Keyboard.dismiss();
    sheetRef.current?.forceClose();
  }, [isOpen]);

  const header = <SheetHeader {...props} />;
  const renderBackdrop = (backdropProps: BottomSheetBackdropProps) => (
    <BottomSheetBackdrop
      {...backdropProps}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.62}
      pressBehavior={isLocked ? 'none' : 'close'}
    />
  );

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal={isTopSheet}
      aria-hidden={!isTopSheet}
      onAccessibilityEscape={onClose}
      onLayout={onLayout}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      {width > 0 && (
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={ANIMATION_CONFIG}
          topInset={insets.top + SPACING.screen}
          snapPoints={layout === 'fit' ? undefined : TALL_SNAP_POINTS}
          enableDynamicSizing={layout === 'fit'}
          enablePanDownToClose={!isLocked}
          enableOverDrag={false}
          keyboardBlurBehavior="restore"
          backdropComponent={renderBackdrop}
          backgroundComponent={null}
          handleComponent={SheetHandle}
          style={[styles.sheet, { marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) }]}
          onChange={() => setIsSettled(true)}
          onClose={onClose}
        >
          {layout === 'list' ? (
            <View style={styles.listContent}>
              <View style={styles.content}>{header}</View>
              {children}
            </View>
          ) : (
            <BottomSheetScrollView keyboardShouldPersistTaps="always">
              <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.section }]}>
                {header}
                <SheetSettledContext value={isSettled}>{children}</SheetSettledContext>
              </View>
            </BottomSheetScrollView>
          )}
        </BottomSheet>
      )}
    </View>
  );
}

function SheetHeader({ title, icon, accessory, onClose }: SheetProps) {
  const styles = useStyles();
  const closeButton = (
    <IconButton
      icon={X}
      color="textSecondary"
      label="Close"
      onPress={onClose}
      style={styles.closeButton}
    />
  );
  return (
    <SectionTitle
      title={title}
      icon={icon}
      accessory={
        <>
          {accessory}
          {closeButton}
        </>
      }
    />
  );
}

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

const useStyles = createThemedStyles((colors) => ({
  closing: { pointerEvents: 'none' },
  sheet: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: SPACING.gap,
    borderRadius: RADIUS.pill,
    backgroundColor: addAlpha(colors.textSecondary, 0.5),
  },
  content: { gap: SPACING.screen, paddingHorizontal: SHEET_PADDING },
  listContent: { flex: 1, gap: SPACING.gap },
  closeButton: { marginRight: -SPACING.gap },
}));
