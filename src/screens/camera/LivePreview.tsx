import { StyleSheet } from 'react-native';
import { GestureDetector, type TapGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useServices } from '../../services/ServicesProvider';
import type { CameraController } from './useCameraController';
import { Viewfinder } from './Viewfinder';

export interface LivePreviewProps {
  controller: CameraController;
  isSweeping: boolean;
  /** Moves the viewfinder to the top of the screen, to keep it visible above a sheet. */
  isLifted?: boolean;
  onQrCodeScanned?: (payload: string) => void;
}

interface Props extends LivePreviewProps {
  zoom: number;
  doubleTap: TapGesture;
}

export function LivePreview({
  controller,
  isSweeping,
  isLifted,
  onQrCodeScanned,
  zoom,
  doubleTap,
}: Props) {
  const { camera } = useServices();
  const { layout } = controller;
  const lift = isLifted ? layout.maxLift : 0;
  const liftStyle = useAnimatedStyle(() => ({ transform: [{ translateY: withTiming(-lift) }] }));

  return (
    <GestureDetector gesture={doubleTap}>
      <Animated.View
        aria-hidden
        style={[styles.preview, { top: layout.previewTop, ...layout.previewSize }, liftStyle]}
      >
        {controller.isRunning && (
          <camera.Preview
            isTorchOn={controller.isTorchOn}
            zoom={zoom}
            onReady={controller.setHandle}
            onError={() => controller.setHasFailed(true)}
            onQrCodeScanned={(payload) => onQrCodeScanned?.(payload)}
          />
        )}
        <Viewfinder geometry={layout} isSweeping={isSweeping && controller.isRunning} />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  preview: { position: 'absolute', left: 0 },
});
