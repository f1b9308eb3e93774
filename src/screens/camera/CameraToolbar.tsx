import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FrostedPill } from '../../components/FrostedPill';
import { IconButton } from '../../components/IconButton';
import { useIsLibraryDenied } from '../../hooks/useIsLibraryDenied';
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
  if (isLibraryDenied && !onType && problem) return null;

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
      {!problem && (
        <IconButton
          icon={isTorchOn ? 'flash' : 'flash-outline'}
          label={t(isTorchOn ? 'scan.toolbar.torchOff' : 'scan.toolbar.torchOn')}
          color={isTorchOn ? 'highlightText' : 'text'}
          variant="plain"
          onPress={() => controller.setIsTorchOn(!isTorchOn)}
        />
      )}
    </FrostedPill>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: 12, paddingHorizontal: 18, paddingVertical: 1 },
});
