import BottomSheet, { BottomSheetBackdrop } from '@gorhom/bottom-sheet';
import { useEffect } from 'react';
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

/** A modal bottom sheet, open for as long as it is mounted. */
export function Sheet({ title, height = '96%', onDismiss, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCovered = useOverlay();
  const { width } = useWindowDimensions();

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);

  return (
    <Portal>
      <KeyboardAvoidingView
        behavior="padding"
        role="dialog"
        aria-hidden={isCovered}
        aria-label={title}
        onAccessibilityEscape={onDismiss}
        style={styles.fill}
      >
        <View style={styles.fill}>
          <BottomSheet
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
              <IconButton icon="close" label="Close" onPress={onDismiss} />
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
