import { useState } from 'react';
import { Modal, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../hooks/useLayout.js';
import { createStyles } from '../theme/createStyles.js';
import { GUTTER, TOUCH_TARGET } from '../theme/metrics.js';
import { IconButton } from './IconButton.js';
import { Photo } from './Photo.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const MAX_PHOTO_SIZE = 240;
const SHORT_WINDOW_PHOTO_SIZE = 96;
const PHOTO_WIDTH_RATIO = 0.4;

/** The top of a detail screen: the picture, which opens full screen, beside the name. */
export function Hero({ subject, children }) {
  const styles = useStyles();
  const { detailWidth, isShort, isDetailWide, isDetailCompact } = useLayout();
  const [isFullScreen, setIsFullScreen] = useState(false);
  return (
    <View style={[styles.hero, !isDetailCompact && styles.sideBySide]}>
      <Touchable aria-label="View photo full screen" onPress={() => setIsFullScreen(true)}>
        <Photo
          subject={subject}
          size={Math.min(
            isShort ? SHORT_WINDOW_PHOTO_SIZE : MAX_PHOTO_SIZE,
            Math.round(detailWidth * PHOTO_WIDTH_RATIO),
          )}
        />
      </Touchable>
      <View style={!isDetailCompact && styles.text}>
        <Text role="heading" variant={isDetailWide ? 'display' : 'title'}>
          {subject.name}
        </Text>
        {children}
      </View>
      {isFullScreen && <FullScreenPhoto subject={subject} onClose={() => setIsFullScreen(false)} />}
    </View>
  );
}

function FullScreenPhoto({ subject, onClose }) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      animationType="fade"
      aria-label={subject.name}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <View style={styles.fullScreen}>
        <Photo subject={subject} size={Math.min(width, height)} />
        <View style={[styles.close, { top: insets.top + 8, left: insets.left + 8 }]}>
          <IconButton icon="close" label="Close photo" onPress={onClose} />
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  hero: { paddingHorizontal: GUTTER, gap: GUTTER },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
  fullScreen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
  close: { position: 'absolute', borderRadius: TOUCH_TARGET / 2, backgroundColor: colors.field },
}));
