import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import { MAX_PHOTO_COUNT } from '../../../config/limits';
import { useServices } from '../../../services/ServicesProvider';
import { spacing } from '../../../theme/metrics';
import { AddPhotoTile } from './AddPhotoTile';
import { PhotoTile } from './PhotoTile';
import type { PhotoPicking } from './usePhotoPicking';

const MIN_COLUMN_COUNT = 4;
const MAX_TILE_SIZE = 104;

function computeTileSize(windowWidth: number, photoCount: number): number {
  const columnCount = photoCount > MIN_COLUMN_COUNT ? MAX_PHOTO_COUNT : MIN_COLUMN_COUNT;
  const totalTileWidth = windowWidth - 2 * spacing.screen - (columnCount - 1) * spacing.list;
  return Math.min(Math.floor(totalTileWidth / columnCount), MAX_TILE_SIZE);
}

interface Props {
  photoPicking: PhotoPicking;
  unreadableUri: string | undefined;
}

export function PhotosField({ photoPicking, unreadableUri }: Props) {
  const { t } = useTranslation();
  const { linking } = useServices();
  const { photos, setPhotos, addPhotos, pendingSource, problem, isLibraryDenied, isFull } =
    photoPicking;
  const tileSize = computeTileSize(useWindowDimensions().width, photos.length);

  return (
    <Section title={t('boxes.photos.title')} detail={`${photos.length} / ${MAX_PHOTO_COUNT}`}>
      <View style={styles.grid}>
        {photos.map((photo, photoIndex) => (
          <PhotoTile
            key={'uri' in photo ? photo.uri : photo.photoId}
            photo={photo}
            position={photoIndex + 1}
            size={tileSize}
            isUnreadable={'uri' in photo && photo.uri === unreadableUri}
            onRemove={() => setPhotos(photos.filter((other) => other !== photo))}
          />
        ))}
        <View style={[styles.addTiles, { minWidth: 2 * tileSize + spacing.list }]}>
          <AddPhotoTile
            icon="camera-outline"
            label={t('boxes.photos.camera')}
            isDisabled={isFull}
            isLoading={pendingSource === 'camera'}
            onPress={() => addPhotos('camera')}
          />
          {!isLibraryDenied && (
            <AddPhotoTile
              icon="images-outline"
              label={t('boxes.photos.library')}
              isDisabled={isFull}
              isLoading={pendingSource === 'library'}
              onPress={() => addPhotos('library')}
            />
          )}
        </View>
      </View>
      {isFull && (
        <AppText variant="bodySmall" color="textMuted">
          {t('common.validation.tooManyPhotos')}
        </AppText>
      )}
      {problem && (
        <Notice tone="danger" message={t(`boxes.photos.${problem}`)}>
          {problem !== 'pickFailed' && (
            <Button
              variant="outline"
              label={t('common.openSettings')}
              onPress={() => linking.openSettings()}
            />
          )}
        </Notice>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  addTiles: { flexGrow: 1, flexDirection: 'row', gap: spacing.list },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.list },
});
