import { useNavigation } from '@react-navigation/native';
import type { LabelIndex } from '../../matching/labelIndex';
import { useTabBarClearance } from '../../navigation/tabBarMetrics';
import { CameraToolbar } from '../camera/CameraToolbar';
import { LabelCamera } from '../camera/LabelCamera';
import { useCameraController } from '../camera/useCameraController';
import { LabelTextEntry } from './LabelTextEntry';
import { ScanGuidance } from './ScanGuidance';
import { ScanNotices } from './ScanNotices';
import { ScanResults } from './ScanResults';
import { ScanSheet } from './ScanSheet';
import { useScanSession } from './useScanSession';

interface Props {
  labelIndex: LabelIndex;
  hasLabels: boolean;
}

export function Scanner({ labelIndex, hasLabels }: Props) {
  const navigation = useNavigation();
  const camera = useCameraController({
    headerHeight: 48,
    controlsHeight: 204,
    bottomInset: useTabBarClearance(),
  });
  const { session, dispatch, ...scan } = useScanSession(labelIndex, camera);
  const isSearching = session.phase === 'searching';
  const isReadingPhoto = session.phase === 'readingPhoto';
  const isSheetOpen = session.source !== null || session.phase === 'typing';
  const recognizedText = session.recognizedLines.join('\n');

  const restartScan = () => dispatch({ type: 'restarted' });
  const startTyping = () => dispatch({ type: 'typingStarted' });

  function openBox(boxId: string) {
    dispatch({ type: 'candidateOpened' });
    navigation.navigate('BoxDetail', { boxId });
  }

  // Only typed text is passed on: recognised text holds the other print on the cardboard too.
  function openSearch() {
    const params =
      session.source === 'typedText' ? { query: session.recognizedLines.join(' ') } : undefined;
    restartScan();
    navigation.navigate('Tabs', { screen: 'Search', params });
  }

  return (
    <>
      <LabelCamera
        controller={camera}
        isSweeping={isSearching}
        isLifted={isSheetOpen}
        onQrCodeScanned={scan.scanQrPayload}
        header={
          isSearching &&
          camera.isRunning && (
            <ScanNotices
              hasLabels={hasLabels}
              isUnregisteredCodeInView={scan.isUnregisteredCodeInView}
              recognizedLines={session.recognizedLines}
              onEditText={startTyping}
            />
          )
        }
        toolbar={
          !isSheetOpen && (
            <CameraToolbar
              controller={camera}
              isBusy={isReadingPhoto}
              onPickPhoto={scan.scanLibraryPhoto}
              onType={startTyping}
            />
          )
        }
      >
        {!isSheetOpen && camera.isRunning && (
          <ScanGuidance isReadingPhoto={isReadingPhoto} onOpenSearch={openSearch} />
        )}
      </LabelCamera>

      {isSheetOpen && (
        <ScanSheet onClose={() => dispatch({ type: 'dismissed' })}>
          {(hasOpened) =>
            session.phase === 'typing' ? (
              <LabelTextEntry
                initialText={recognizedText}
                shouldFocus={hasOpened}
                onSubmit={scan.scanTypedText}
                onCancel={() => dispatch({ type: 'typingCancelled' })}
              />
            ) : (
              <ScanResults
                session={session}
                onOpenBox={openBox}
                onOpenSearch={openSearch}
                onEditText={startTyping}
                onScanAgain={restartScan}
              />
            )
          }
        </ScanSheet>
      )}
    </>
  );
}
