import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FooterFade } from '../../../components/FooterFade';
import { Screen } from '../../../components/Screen';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { spacing } from '../../../theme/metrics';
import type { Theme } from '../../../theme/theme';
import { useStyles } from '../../../theme/ThemeProvider';
import type { Box } from '../../../types/records';
import { PhotoCarousel } from './PhotoCarousel';

const PHOTO_HEIGHT_RATIO = 0.36;

interface Props {
  box: Box;
  header: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** With photos, `header` floats over them and turns opaque as they scroll away. */
export function BoxDetailLayout({ box, header, footer, children }: Props) {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const photoHeight = Math.round(useWindowDimensions().height * PHOTO_HEIGHT_RATIO);
  const hasPhotos = box.photos.length > 0;

  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const headerFillStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), [0, photoHeight / 2], [0, 1], 'clamp'),
  }));

  return (
    <Screen isFullBleed>
      <View style={[hasPhotos && styles.floatingHeader, { paddingTop: insets.top }]}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.headerFill, headerFillStyle]} />
        {header}
      </View>
      <Animated.ScrollView onScroll={handleScroll} scrollEventThrottle={16}>
        {hasPhotos && (
          <PhotoCarousel
            photos={box.photos}
            height={photoHeight}
            onPhotoPress={(photoIndex) =>
              navigation.navigate('PhotoViewer', { boxId: box.id, photoIndex })
            }
          />
        )}
        <View style={[styles.content, hasPhotos && styles.contentBelowPhotos]}>{children}</View>
      </Animated.ScrollView>
      <FooterFade />
      <View style={[styles.footer, { paddingBottom: bottomInset }]}>{footer}</View>
    </Screen>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    floatingHeader: {
      position: 'absolute',
      left: 0,
      right: 0,
      zIndex: 1,
      pointerEvents: 'box-none',
    },
    headerFill: { backgroundColor: colors.background, pointerEvents: 'none' },
    content: {
      gap: spacing.card,
      paddingHorizontal: spacing.screen,
      paddingTop: 6,
      paddingBottom: spacing.card,
    },
    contentBelowPhotos: { paddingTop: spacing.section },
    footer: { paddingHorizontal: spacing.screen, paddingTop: spacing.list },
  });
}
