import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../theme/createStyles.js';

/**
 * Keeps a screen clear of the status bar and the keyboard. A screen with no tab bar under it sets
 * `hasBottomInset` to clear the home indicator too.
 */
export function Screen({ hasBottomInset = false, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View
        style={[
          styles.screen,
          { paddingTop: insets.top, paddingBottom: hasBottomInset ? insets.bottom : 0 },
        ]}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
