import BottomSheet, { BottomSheetBackdrop } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import {
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  useWindowDimensions,
  View,
} from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOverlay } from '../hooks/useOverlays.js';
import { createStyles } from '../theme/createStyles.js';
import { GUTTER, RADII, READING_COLUMN } from '../theme/metrics.js';
import { IconButton } from './IconButton.js';
import { Text } from './Text.js';

const CLOSE_DURATION_MS = 220;

/**
 * A modal bottom sheet that opens when it mounts. `ref` exposes `close()`, which slides it away and
 * then calls `onDismiss` to unmount it.
 */
export function Sheet({ ref, title, height = '96%', onDismiss, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const bottomSheetRef = useRef(null);
  const [isOpen, setIsOpen] = useState(true);
  const isCovered = useOverlay(isOpen);
  const finishClosing = useEffectEvent(onDismiss);
  const closeSheet = () => setIsOpen(false);

  useImperativeHandle(ref, () => ({ close: closeSheet }));

  useEffect(() => {
    Keyboard.dismiss();
    if (isOpen) return undefined;
    bottomSheetRef.current?.forceClose({ duration: CLOSE_DURATION_MS });
    const timeout = setTimeout(finishClosing, CLOSE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [isOpen]);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setIsOpen(false);
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      <KeyboardAvoidingView
        behavior="padding"
        role="dialog"
        aria-hidden={isCovered || !isOpen}
        aria-label={title}
        onAccessibilityEscape={closeSheet}
        style={styles.fill}
      >
        <View style={[styles.fill, !isOpen && styles.closing]}>
          <BottomSheet
            ref={bottomSheetRef}
            snapPoints={[height]}
            topInset={insets.top}
            enableDynamicSizing={false}
            enablePanDownToClose
            // Only the handle drags the sheet, so that sliders and lists inside keep their touches.
            enableContentPanningGesture={false}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            backdropComponent={Backdrop}
            backgroundComponent={Background}
            handleComponent={Handle}
            onClose={onDismiss}
            style={{ marginHorizontal: Math.max(0, (width - READING_COLUMN.maxWidth) / 2) }}
          >
            <View style={styles.titleLine}>
              <Text role="heading" variant="title" style={styles.fill}>
                {title}
              </Text>
              <IconButton icon="close" label="Close" onPress={closeSheet} />
            </View>
            <View style={[styles.fill, { paddingBottom: insets.bottom }]}>{children}</View>
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

function Backdrop(props) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Dismiss"
    />
  );
}

// The library's own background and handle announce themselves as sliders.
function Background({ style }) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

const useStyles = createStyles((colors) => ({
  fill: { flex: 1 },
  closing: { pointerEvents: 'box-only' },
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: RADII.field,
    borderTopRightRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: 10,
    borderRadius: 2,
    backgroundColor: colors.controlOutline,
  },
  titleLine: { paddingLeft: GUTTER, paddingRight: 4, flexDirection: 'row', alignItems: 'center' },
}));
