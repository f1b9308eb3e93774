import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { useBackButton } from '../../hooks/useBackButton';
import { useBottomInset } from '../../hooks/useBottomInset';
import type { CapturedLabel } from '../../scanning/labelRegistration';
import { MIN_TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { CameraNotice } from '../camera/CameraNotice';
import { CameraToolbar } from '../camera/CameraToolbar';
import { LabelCamera } from '../camera/LabelCamera';
import { useCameraController } from '../camera/useCameraController';
import { ShutterButton } from './ShutterButton';
import { useLabelCapture, type CaptureMethod } from './useLabelCapture';

interface Props {
  method: CaptureMethod;
  onCapture: (label: CapturedLabel) => void;
  onClose: () => void;
}

/** The camera step of Show Label: photographs a shape, or reads the text of a label. */
export function LabelCapture({ method, onCapture, onClose }: Props) {
  const { t } = useTranslation();
  const camera = useCameraController({
    headerHeight: 52,
    controlsHeight: 262,
    bottomInset: useBottomInset(),
  });
  const { isReading, failure, captureLabel, pickLabelPhoto } = useLabelCapture(method, onCapture);
  const { captureFrame } = camera;
  useBackButton(onClose);

  const failureNotice = failure && (
    <CameraNotice
      tone="highlight"
      icon="alert-circle-outline"
      title={t(`labels.failures.${failure}.title`)}
      message={t(`labels.failures.${failure}.message`)}
    />
  );
  const header = (
    <>
      <View style={styles.titleRow}>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        <AppText
          role="heading"
          variant="title"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {t(`labels.capture.${method}.title`)}
        </AppText>
      </View>
      {camera.problem && failureNotice}
    </>
  );
  const toolbar = (
    <>
      {!camera.problem && (
        <ShutterButton
          label={t(`labels.capture.${method}.shutter`)}
          isBusy={isReading}
          onPress={captureFrame && (() => captureLabel(captureFrame))}
        />
      )}
      <CameraToolbar
        controller={camera}
        isBusy={isReading}
        onPickPhoto={pickLabelPhoto}
        onType={method === 'text' ? onClose : undefined}
      />
    </>
  );

  return (
    <LabelCamera controller={camera} isSweeping={isReading} header={header} toolbar={toolbar}>
      {failureNotice ?? <AppText align="center">{t(`labels.capture.${method}.hint`)}</AppText>}
    </LabelCamera>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', paddingRight: MIN_TOUCH_TARGET_SIZE },
  title: { flex: 1, marginHorizontal: 8 },
});
