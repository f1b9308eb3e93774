import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EdgeFade } from '../../../components/EdgeFade';
import { StoredImage } from '../../../components/StoredImage';
import { spacing } from '../../../theme/metrics';
import type { Photo } from '../../../types/records';
import { PhotoCounter } from './PhotoCounter';

interface Props {
  photos: Photo[];
  height: number;
  onPhotoPress: (photoIndex: number) => void;
}

export function PhotoCarousel({ photos, height, onPhotoPress }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const [visibleIndex, setVisibleIndex] = useState(0);

  return (
    <View>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={(event) => setVisibleIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
      >
        {photos.map((photo, photoIndex) => (
          <Pressable
            key={photo.id}
            role="button"
            aria-label={t('boxes.photos.position', {
              position: photoIndex + 1,
              total: photos.length,
            })}
            onPress={() => onPhotoPress(photoIndex)}
          >
            <StoredImage fileName={photo.fileName} style={{ width, height }} />
          </Pressable>
        ))}
      </ScrollView>
      <EdgeFade edge="top" height={insets.top * 1.6} maxOpacity={0.5} />
      <PhotoCounter photoIndex={visibleIndex} photoCount={photos.length} style={styles.counter} />
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { position: 'absolute', right: spacing.screen, bottom: spacing.card },
});
