import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { FrostedPill } from '../../components/FrostedPill';
import { IconButton } from '../../components/IconButton';
import { useIsLibraryDenied } from '../../hooks/useIsLibraryDenied';
import { StatusChip } from './StatusChip';
import type { CameraController } from './useCameraController';

interface Props {
  controller: CameraController;
  isBusy: boolean;
  onPickPhoto: () => unknown;
  /** Omitted where the label cannot be typed. */
  onType?: () => void;
}

export function CameraToolbar({ controller, isBusy, onPickPhoto, onType }: Props) {
  const { t } = useTranslation();
  const isLibraryDenied = useIsLibraryDenied();
  const { isTorchOn, problem } = controller;

  // Without the camera these are the only inputs, so they get visible labels.
  if (problem) {
    if (isBusy) return <StatusChip label={t('scan.readingPhoto')} isBusy />;
    return (
      <View role="toolbar" style={styles.chips}>
        {!isLibraryDenied && (
          <Chip icon="image-outline" label={t('scan.toolbar.pickPhoto')} onPress={onPickPhoto} />
        )}
        {onType && <Chip icon="create-outline" label={t('scan.toolbar.type')} onPress={onType} />}
      </View>
    );
  }

  return (
    <FrostedPill role="toolbar" style={styles.toolbar}>
      {!isLibraryDenied && (
        <IconButton
          icon="image-outline"
          label={t('scan.toolbar.pickPhoto')}
          variant="plain"
          isDisabled={isBusy}
          onPress={onPickPhoto}
        />
      )}
      {onType && (
        <IconButton
          icon="create-outline"
          label={t('scan.toolbar.type')}
          variant="plain"
          isDisabled={isBusy}
          onPress={onType}
        />
      )}
      <IconButton
        icon={isTorchOn ? 'flash' : 'flash-outline'}
        label={t(isTorchOn ? 'scan.toolbar.torchOff' : 'scan.toolbar.torchOn')}
        color={isTorchOn ? 'highlightText' : 'text'}
        variant="plain"
        onPress={() => controller.setIsTorchOn(!isTorchOn)}
      />
    </FrostedPill>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 8 },
  toolbar: { gap: 12, paddingHorizontal: 18, paddingVertical: 1 },
});
