import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { StoredImage } from '../../../components/StoredImage';
import { spacing } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeProvider';
import type { Photo } from '../../../types/records';
import { PhotoCounter } from './PhotoCounter';

interface Props {
  photos: Photo[];
  height: number;
  onPhotoPress: (photoIndex: number) => void;
}

export function PhotoCarousel({ photos, height, onPhotoPress }: Props) {
  const { t } = useTranslation();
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
      <StatusBarScrim />
      <PhotoCounter photoIndex={visibleIndex} photoCount={photos.length} style={styles.counter} />
    </View>
  );
}

/** Keeps the status bar legible over a photo of any brightness. */
function StatusBarScrim() {
  const { colors } = useTheme();
  const height = useSafeAreaInsets().top * 1.5;
  return (
    <View style={styles.scrim}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id="scrim" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.background} stopOpacity={0.45} />
            <Stop offset={1} stopColor={colors.background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill="url(#scrim)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  counter: { position: 'absolute', right: spacing.screen, bottom: spacing.card },
});
