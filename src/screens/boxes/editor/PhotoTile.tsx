import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { StoredImage } from '../../../components/StoredImage';
import { Touchable } from '../../../components/Touchable';
import type { PhotoInput } from '../../../database/inputSchemas';
import { getThumbnailFileName } from '../../../photos/mediaFileNames';
import { MIN_TOUCH_TARGET_SIZE, radii } from '../../../theme/metrics';
import type { Theme } from '../../../theme/theme';
import { useStyles } from '../../../theme/ThemeProvider';

interface Props {
  photo: PhotoInput;
  /** Counted from 1. */
  position: number;
  size: number;
  /** Marks the photo that made the last save fail. */
  isUnreadable: boolean;
  onRemove: () => void;
}

export function PhotoTile({ photo, position, size, isUnreadable, onRemove }: Props) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  function renderImage() {
    if (isUnreadable) return <Icon name="alert-circle-outline" size={28} color="danger" />;
    if ('uri' in photo) {
      return (
        <Image
          source={{ uri: photo.uri }}
          accessibilityLabel=""
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      );
    }
    return (
      <StoredImage fileName={getThumbnailFileName(photo.photoId)} style={StyleSheet.absoluteFill} />
    );
  }

  return (
    <View style={[styles.tile, isUnreadable && styles.unreadable, { width: size, height: size }]}>
      {renderImage()}
      <Touchable
        aria-label={t('boxes.photos.remove', { position })}
        onPress={onRemove}
        style={styles.removeTarget}
      >
        <View style={styles.removeBadge}>
          <Icon name="close" size={16} color="onAccent" />
        </View>
      </Touchable>
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    tile: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: radii.input,
      backgroundColor: colors.surfaceRaised,
    },
    unreadable: { borderWidth: 1, borderColor: colors.danger },
    removeTarget: {
      position: 'absolute',
      top: 0,
      right: 0,
      width: MIN_TOUCH_TARGET_SIZE,
      height: MIN_TOUCH_TARGET_SIZE,
      alignItems: 'flex-end',
      padding: 4,
    },
    removeBadge: {
      width: 24,
      height: 24,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.onPrimary,
    },
  });
}
