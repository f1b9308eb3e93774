import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '../services/ServicesProvider';
import type { Theme } from '../theme/theme';
import { useStyles } from '../theme/ThemeProvider';
import { Icon } from './Icon';

interface Props {
  /** Relative to the file storage; null while the file has not been downloaded. */
  fileName: string | null;
  /** Decodes the full resolution instead of the displayed size. */
  isZoomable?: boolean;
  /** Shown when the file is missing. Defaults to an image glyph. */
  placeholder?: ReactNode;
  /** Must give the image a size. */
  style: StyleProp<ViewStyle>;
}

export function StoredImage({ fileName, isZoomable, placeholder, style }: Props) {
  const { fileStorage } = useServices();
  const styles = useStyles(createStyles);
  // Holds the URI rather than a flag, because list rows are recycled for other files.
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const uri = fileName === null ? null : fileStorage.getUri(fileName);
  // Sync clears the name of a missing file, then downloads the file under the same name.
  if (uri === null && failedUri !== null) setFailedUri(null);

  return (
    <View style={[styles.frame, style]}>
      {uri === null || uri === failedUri ? (
        (placeholder ?? <Icon name="image-outline" size={26} color="textMuted" />)
      ) : (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          accessibilityLabel=""
          cachePolicy="memory"
          allowDownscaling={!isZoomable}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      backgroundColor: colors.surfaceRaised,
    },
  });
}
