import { View } from 'react-native';

import { createStyles } from '../theme/createStyles.js';
import { RADII, THUMBNAIL_SIZE } from '../theme/metrics.js';
import { Icon } from './Icon.js';

/** An icon where a row has no picture. */
export function IconTile({ icon, color = 'primary' }) {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Icon name={icon} color={color} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: RADII.control,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.field,
  },
}));
