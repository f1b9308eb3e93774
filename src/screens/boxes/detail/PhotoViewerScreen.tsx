import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, Gallery } from 'react-native-zoom-toolkit';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { StoredImage } from '../../../components/StoredImage';
import { useBoxQuery } from '../../../hooks/useBoxes';
import type { StackScreenProps } from '../../../navigation/routes';
import type { Theme } from '../../../theme/theme';
import { ThemeProvider, useStyles } from '../../../theme/ThemeProvider';
import type { Photo } from '../../../types/records';
import { RecordFallbackScreen } from '../RecordFallbackScreen';
import { PhotoCounter } from './PhotoCounter';

export function PhotoViewerScreen({ route, navigation }: StackScreenProps<'PhotoViewer'>) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const boxQuery = useBoxQuery(route.params.boxId);
  const [photoIndex, setPhotoIndex] = useState(route.params.photoIndex);
  const [isZoomed, setIsZoomed] = useState(false);

  if (!boxQuery.data) return <RecordFallbackScreen recordType="box" query={boxQuery} />;
  const { photos } = boxQuery.data;

  function renderPhoto(photo: Photo, index: number) {
    return (
      <View
        accessible
        role="img"
        aria-label={t('boxes.photos.position', { position: index + 1, total: photos.length })}
      >
        <StoredImage
          fileName={photo.fileName}
          isZoomable
          style={fitContainer(photo.width / photo.height, windowSize)}
        />
      </View>
    );
  }

  return (
    <ThemeProvider colorScheme="dark">
      <View style={styles.screen}>
        <StatusBar style="light" />
        <Gallery
          data={photos}
          initialIndex={route.params.photoIndex}
          keyExtractor={(photo) => photo.id}
          renderItem={renderPhoto}
          onIndexChange={setPhotoIndex}
          onZoomBegin={() => setIsZoomed(true)}
          onZoomEnd={() => setIsZoomed(false)}
          // A fast pan to the edge of a zoomed photo is reported as a swipe too.
          onSwipe={(direction) => direction === 'down' && !isZoomed && navigation.goBack()}
        />
        <View style={[styles.header, { top: insets.top }]}>
          <ScreenHeader
            leading="close"
            trailing={<PhotoCounter photoIndex={photoIndex} photoCount={photos.length} />}
          />
        </View>
      </View>
    </ThemeProvider>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.viewerBackground },
    header: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  });
}
