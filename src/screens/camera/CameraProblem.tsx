import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { useServices } from '../../services/ServicesProvider';
import type { CameraController } from './useCameraController';

interface Props {
  controller: CameraController;
}

/** Explains why the camera is off and offers the action that turns it on. */
export function CameraProblem({ controller }: Props) {
  const { t } = useTranslation();
  const { linking } = useServices();

  switch (controller.problem) {
    case 'undetermined':
      return (
        <EmptyState
          icon="camera-outline"
          title={t('scan.camera.askTitle')}
          message={t('scan.camera.askMessage')}
        >
          <Button label={t('scan.camera.askAction')} onPress={controller.requestPermission} />
        </EmptyState>
      );
    case 'denied':
      return (
        <EmptyState
          icon="videocam-off-outline"
          tone="highlight"
          title={t('scan.camera.deniedTitle')}
          message={t('scan.camera.deniedMessage')}
        >
          <Button label={t('common.openSettings')} onPress={() => linking.openSettings()} />
        </EmptyState>
      );
    case 'failed':
      return (
        <ErrorState
          title={t('scan.camera.failedTitle')}
          message={t('scan.camera.failedMessage')}
          onRetry={() => controller.setHasFailed(false)}
        />
      );
    case null:
      return null;
  }
}
