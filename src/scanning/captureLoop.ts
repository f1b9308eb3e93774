import {
  CAPTURE_INTERVAL_MS,
  CAPTURE_RETRY_DELAY_MS,
  MAX_CONSECUTIVE_CAPTURE_FAILURES,
} from '../config/scanning';
import { matchCameraFrame, type FrameMatch } from '../matching/frameMatch';
import type { LabelIndex } from '../matching/labelIndex';
import type { GrayscaleFrame } from '../matching/visualHash';
import type { Frame } from '../services/frameExtractor';
import type { RecognitionServices } from './recognition';
import { EMPTY_SCAN_RESULT, scanFrame, type ScanResult } from './scanFrame';

interface CaptureLoopOptions {
  services: RecognitionServices;
  /** Called for each frame, so that a change of labels needs no restart of the loop. */
  getLabelIndex: () => LabelIndex;
  captureFrame: () => Promise<Frame>;
  onCaptureStart: () => void;
  /** A failed capture finishes with an empty result. */
  onCaptureFinish: (result: ScanResult) => void;
  /** Called after MAX_CONSECUTIVE_CAPTURE_FAILURES, which ends the loop. */
  onCameraFailure: () => void;
}

/**
 * Captures and matches one frame after another. Returns a function that stops the loop; a frame
 * in progress is then cleaned up but not reported.
 */
export function startCaptureLoop(options: CaptureLoopOptions): () => void {
  let isStopped = false;
  let failureCount = 0;
  let latestMatch: FrameMatch | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function matchShape(labelIndex: LabelIndex, frame: GrayscaleFrame) {
    latestMatch = matchCameraFrame(labelIndex, frame, latestMatch);
    return latestMatch.candidates;
  }

  async function scanNextFrame(): Promise<ScanResult> {
    try {
      const frame = await options.captureFrame();
      const result = await scanFrame(options.services, options.getLabelIndex(), frame, matchShape);
      failureCount = 0;
      return result;
    } catch {
      failureCount += 1;
      latestMatch = null;
      return EMPTY_SCAN_RESULT;
    }
  }

  async function runIteration() {
    options.onCaptureStart();
    const result = await scanNextFrame();
    if (isStopped) return;
    if (failureCount < MAX_CONSECUTIVE_CAPTURE_FAILURES) {
      timer = setTimeout(runIteration, failureCount ? CAPTURE_RETRY_DELAY_MS : CAPTURE_INTERVAL_MS);
    } else {
      options.onCameraFailure();
    }
    options.onCaptureFinish(result);
  }

  void runIteration();
  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}
