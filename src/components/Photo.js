import { Image } from 'expo-image';
import { View } from 'react-native';

import { usePhotoUri } from '../hooks/usePhotoUri.js';
import { useServices } from '../hooks/useStores.js';
import { createStyles } from '../theme/createStyles.js';
import { RADII, THUMBNAIL_SIZE } from '../theme/metrics.js';
import { Text } from './Text.js';

/**
 * The small picture of a recipe or ingredient, bundled with the app. The full picture is fetched
 * instead when a later release added it, or when it is drawn large.
 */
export function Thumbnail({ subject: { photoKey, name }, isLarge = false, style }) {
  const styles = useStyles();
  const thumbnail = useServices().bundledCatalog.thumbnails[photoKey];
  const uri = usePhotoUri(thumbnail && !isLarge ? null : photoKey);
  const source = uri ?? thumbnail;
  return (
    <View aria-hidden style={[styles.frame, style ?? styles.thumbnail]}>
      {source && (
        <Image
          source={source}
          recyclingKey={photoKey}
          cachePolicy="memory"
          accessible={false}
          style={styles.image}
        />
      )}
      {!source && uri === null && (
        <Text
          color="secondaryText"
          numberOfLines={3}
          allowFontScaling={false}
          style={styles.thumbnailName}
        >
          {name}
        </Text>
      )}
    </View>
  );
}

/** The full picture. The thumbnail shows while it loads, and the name when it is unavailable. */
export function Photo({ subject: { photoKey, name }, size }) {
  const styles = useStyles();
  const thumbnail = useServices().bundledCatalog.thumbnails[photoKey];
  const uri = usePhotoUri(photoKey);
  return (
    <View
      accessible
      role="img"
      aria-label={uri === null ? `No photo of ${name}` : `Photo of ${name}`}
      aria-busy={uri === undefined}
      style={[styles.frame, styles.photo, { width: size, height: size }]}
    >
      {uri === null ? (
        <Text variant="label" color="secondaryText" style={styles.photoName}>
          {name}
        </Text>
      ) : (
        <View aria-hidden style={styles.image}>
          <Image
            source={uri}
            placeholder={thumbnail}
            placeholderContentFit="cover"
            cachePolicy="memory"
            style={styles.image}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.placeholder,
  },
  image: { width: '100%', height: '100%' },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADII.control },
  thumbnailName: { padding: 2, fontSize: 9, lineHeight: 12, textAlign: 'center' },
  photo: { borderRadius: RADII.card },
  photoName: { padding: 12, textAlign: 'center' },
}));
