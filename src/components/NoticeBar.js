import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { useNoticeStore } from '../hooks/useStores.js';
import { RADII, TAB_BAR_HEIGHT } from '../theme/metrics.js';

const NOTICE_DURATION_MS = 6000;

/** Shows the current notice above the tab bar. */
export function NoticeBar() {
  const notice = useNoticeStore((state) => state.notice);
  const dismissNotice = useNoticeStore((state) => state.dismissNotice);

  // Snackbar's own timer does not restart when one notice replaces another.
  useEffect(() => {
    if (!notice) return undefined;
    const timeout = setTimeout(dismissNotice, NOTICE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [notice, dismissNotice]);

  if (!notice) return null;
  return (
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
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: TAB_BAR_HEIGHT, maxWidth: 520, alignSelf: 'center' },
  snackbar: { borderRadius: RADII.control },
});
