import { useEffect } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useNoticeStore } from '../hooks/useStores.js';
import { RADII, TAB_BAR_HEIGHT } from '../theme/metrics.js';

const NOTICE_DURATION_MS = 6000;

/** Shows the current notice above the tab bar and the keyboard. */
export function NoticeBar() {
  const notice = useNoticeStore((state) => state.notice);
  const dismissNotice = useNoticeStore((state) => state.dismissNotice);
  useAnnouncement(notice?.text);

  // Snackbar's own timer does not restart when one notice replaces another.
  useEffect(() => {
    if (!notice) return undefined;
    const timeout = setTimeout(dismissNotice, NOTICE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [notice, dismissNotice]);

  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.layer]}>
      <View style={styles.layer}>
        {notice && (
          <Snackbar
            visible
            duration={Infinity}
            action={notice.action}
            onDismiss={dismissNotice}
            wrapperStyle={styles.wrapper}
            style={styles.snackbar}
          >
            {notice.text}
          </Snackbar>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: 'box-none' },
  wrapper: { bottom: TAB_BAR_HEIGHT, maxWidth: 520, alignSelf: 'center' },
  snackbar: { borderRadius: RADII.control },
});
