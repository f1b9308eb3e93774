import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ReferencePhoto } from '../../scanning/labelRegistration';
import { radii } from '../../theme/metrics';
import { applyOpacity } from '../../theme/palette';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/ThemeProvider';

const IMAGE_SIZE = 220;
const REGION_MARGIN = 6;

interface Props {
  photo: ReferencePhoto;
  onRetake: () => void;
}

/** A new reference photo, with the region that was hashed outlined on it. */
export function RegionPreview({ photo: { imageUri, bounds }, onRetake }: Props) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const title = t('labels.visual.titles.photo');
  useAnnouncement(title);
  const regionFrame = {
    left: bounds.left * IMAGE_SIZE - REGION_MARGIN,
    top: bounds.top * IMAGE_SIZE - REGION_MARGIN,
    width: bounds.width * IMAGE_SIZE + 2 * REGION_MARGIN,
    height: bounds.height * IMAGE_SIZE + 2 * REGION_MARGIN,
  };

  return (
    <Card style={styles.card}>
      <View accessible role="img" aria-label={t('labels.visual.region')} style={styles.image}>
        <Image
          source={{ uri: imageUri }}
          accessibilityLabel=""
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.region, regionFrame]} />
      </View>
      <View>
        <AppText variant="title" align="center">
          {title}
        </AppText>
        <AppText variant="bodySmall" color="textMuted" align="center">
          {t('labels.visual.hints.photo')}
        </AppText>
      </View>
      <Button
        label={t('labels.visual.retake')}
        icon="camera-outline"
        variant="outline"
        onPress={onRetake}
      />
    </Card>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    card: { gap: 12 },
    image: {
      alignSelf: 'center',
      width: IMAGE_SIZE,
      height: IMAGE_SIZE,
      overflow: 'hidden',
      borderRadius: radii.card,
      backgroundColor: colors.surfaceRaised,
    },
    region: {
      position: 'absolute',
      borderRadius: radii.tile,
      borderWidth: 3,
      borderColor: colors.accent,
      boxShadow: `0 0 0 ${IMAGE_SIZE}px ${applyOpacity(colors.viewerBackground, 0.4)}`,
    },
  });
}
