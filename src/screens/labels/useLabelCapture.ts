import { useEffect, useRef, useState } from 'react';
import { getCenteredSquare, getFullRect } from '../../scanning/cropRect';
import {
  readLabelText,
  readReferencePhoto,
  type CapturedLabel,
  type RefusalReason,
} from '../../scanning/labelRegistration';
import { pickLibraryFrame } from '../../scanning/libraryPhoto';
import type { Frame } from '../../services/frameExtractor';
import { useServices } from '../../services/ServicesProvider';

const CAPTURE_METHODS = {
  // The region found is drawn on the image, so the image must be the square that was hashed.
  visual: { readLabel: readReferencePhoto, getLibraryCropRect: getCenteredSquare },
  text: { readLabel: readLabelText, getLibraryCropRect: getFullRect },
};

export type CaptureMethod = keyof typeof CAPTURE_METHODS;
type CaptureFailure = RefusalReason | 'unreadable';

/** Reads a label from one camera frame or library photo at a time. */
export function useLabelCapture(method: CaptureMethod, onCapture: (label: CapturedLabel) => void) {
  const services = useServices();
  const [isReading, setIsReading] = useState(false);
  const [failure, setFailure] = useState<CaptureFailure | null>(null);
  const isMountedRef = useRef(false);
  const { readLabel, getLibraryCropRect } = CAPTURE_METHODS[method];

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function readFrame(frame: Frame) {
    const result = await readLabel(services, frame);
    if (!isMountedRef.current) {
      if (result.kind === 'photo') await services.fileStorage.deleteTemporaryFile(frame.imageUri);
    } else if (result.kind === 'refusal') {
      services.haptics.playFeedback('warning');
      setFailure(result.reason);
    } else {
      services.haptics.playFeedback('impact');
      onCapture(result);
    }
  }

  async function captureLabel(getFrame: () => Promise<Frame | null>) {
    setFailure(null);
    setIsReading(true);
    try {
      const frame = await getFrame();
      if (frame) await readFrame(frame);
    } catch {
      setFailure('unreadable');
    }
    setIsReading(false);
  }

  return {
    isReading,
    failure,
    captureLabel,
    pickLabelPhoto: () => captureLabel(() => pickLibraryFrame(services, getLibraryCropRect)),
  };
}
