import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dialog as PaperDialog, Portal } from 'react-native-paper';

import { useOverlay } from '../hooks/useOverlays.js';
import { RADII } from '../theme/metrics.js';
import { Button } from './Button.js';
import { Text } from './Text.js';

const MAX_WIDTH = 440;

/** Open for as long as it is mounted. With `hasInput` it stands at the top, above the keyboard. */
export function Dialog({ title, message, actions, hasInput = false, onDismiss, children }) {
  const { width, height } = useWindowDimensions();
  useOverlay();
  // On iOS, Paper applies `width` and `maxWidth` to different views, so both are computed here.
  const dialogWidth = Math.min(MAX_WIDTH, width * 0.9);
  return (
    <Portal>
      <PaperDialog
        visible
        onDismiss={onDismiss}
        style={[styles.dialog, { width: dialogWidth }, hasInput && styles.atTop]}
      >
        <ScrollView
          role="dialog"
          aria-label={title}
          keyboardShouldPersistTaps="handled"
          style={{ maxHeight: height * 0.7 }}
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="subtitle">
            {title}
          </Text>
          {message && <Text color="secondaryText">{message}</Text>}
          {children}
          <View style={styles.actions}>{actions}</View>
        </ScrollView>
      </PaperDialog>
    </Portal>
  );
}

/** Asks before an action that cannot be undone. */
export function ConfirmDialog({
  confirmLabel,
  cancelLabel = 'Cancel',
  isBusy,
  onConfirm,
  ...props
}) {
  return (
    <Dialog
      {...props}
      actions={
        <>
          <Button label={cancelLabel} onPress={props.onDismiss} />
          <Button label={confirmLabel} variant="destructive" isBusy={isBusy} onPress={onConfirm} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    borderRadius: RADII.pill,
  },
  atTop: { marginTop: 48, marginBottom: 'auto' },
  content: { paddingHorizontal: 24, paddingBottom: 16, gap: 12 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 8 },
});
