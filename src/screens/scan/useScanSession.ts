import { useEffect, useEffectEvent, useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/ToastProvider';
import { RESUME_DELAY_MS, UNREGISTERED_CODE_NOTICE_MS } from '../../config/scanning';
import { matchPhotoFrame } from '../../matching/frameMatch';
import { matchQrPayload, matchRecognizedLines, type LabelIndex } from '../../matching/labelIndex';
import { startCaptureLoop } from '../../scanning/captureLoop';
import { getFullRect } from '../../scanning/cropRect';
import { pickLibraryFrame } from '../../scanning/libraryPhoto';
import { scanFrame } from '../../scanning/scanFrame';
import {
  INITIAL_SCAN_SESSION,
  isCameraMatching,
  reduceScanSession,
} from '../../scanning/scanSession';
import { useServices } from '../../services/ServicesProvider';
import type { CameraController } from '../camera/useCameraController';

/** Feeds the camera, library photos and typed text into one scan session. */
export function useScanSession(labelIndex: LabelIndex, camera: CameraController) {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useToast();
  const [session, dispatch] = useReducer(reduceScanSession, INITIAL_SCAN_SESSION);
  const [unregisteredScanCount, setUnregisteredScanCount] = useState(0);
  const { captureFrame, setHasFailed } = camera;
  const isMatching = isCameraMatching(session);
  const hasCandidates = session.candidates.length > 0;
  const getLabelIndex = useEffectEvent(() => labelIndex);

  useEffect(() => {
    if (!isMatching || !captureFrame) return;
    return startCaptureLoop({
      services,
      getLabelIndex,
      captureFrame,
      onCaptureStart: () => dispatch({ type: 'captureStarted' }),
      onCaptureFinish(result) {
        dispatch({ type: 'captureFinished', result });
        if (result.hasUnregisteredCode) setUnregisteredScanCount((count) => count + 1);
      },
      onCameraFailure: () => setHasFailed(true),
    });
  }, [captureFrame, isMatching, services, setHasFailed]);

  // New candidates are checked too: their frame may have been matched against an earlier index.
  useEffect(() => {
    dispatch({ type: 'labelsChanged', labelIndex });
  }, [labelIndex, session.candidates]);

  useEffect(() => {
    if (hasCandidates) services.haptics.playFeedback('impact');
  }, [hasCandidates, services]);

  useEffect(() => {
    if (session.phase !== 'paused') return;
    const timer = setTimeout(() => dispatch({ type: 'restarted' }), RESUME_DELAY_MS);
    return () => clearTimeout(timer);
  }, [session.phase]);

  // Each further scan of the code restarts the timer, so the notice stays while it is in view.
  useEffect(() => {
    if (unregisteredScanCount === 0) return;
    const timer = setTimeout(() => setUnregisteredScanCount(0), UNREGISTERED_CODE_NOTICE_MS);
    return () => clearTimeout(timer);
  }, [unregisteredScanCount]);

  function scanQrPayload(payload: string) {
    const match = matchQrPayload(labelIndex, payload);
    if (match.status === 'matched') dispatch({ type: 'qrCodeMatched', candidate: match.candidate });
    if (match.status === 'unregistered' && isMatching)
      setUnregisteredScanCount((count) => count + 1);
  }

  async function scanLibraryPhoto() {
    dispatch({ type: 'photoRequested' });
    try {
      const frame = await pickLibraryFrame(services, getFullRect);
      if (!frame) return dispatch({ type: 'restarted' });
      const result = await scanFrame(services, labelIndex, frame, matchPhotoFrame);
      dispatch({ type: 'photoScanned', result });
    } catch {
      showToast(t('scan.unreadablePhoto'), 'error');
      dispatch({ type: 'restarted' });
    }
  }

  function scanTypedText(text: string) {
    const recognizedLines = text.split('\n');
    const candidates = matchRecognizedLines(labelIndex, recognizedLines);
    const result = { candidates, recognizedLines, hasUnregisteredCode: false };
    dispatch({ type: 'textSubmitted', result });
  }

  return {
    session,
    dispatch,
    isUnregisteredCodeInView: unregisteredScanCount > 0,
    scanQrPayload,
    scanLibraryPhoto,
    scanTypedText,
  };
}
