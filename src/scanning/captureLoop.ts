import {
  CAPTURE_INTERVAL_MS,
  CAPTURE_RETRY_DELAY_MS,
  MAX_CONSECUTIVE_CAPTURE_FAILURES,
} from '../config/scanning';
import { decodePngFrame } from '../matching/decodeFrame';
import { matchCameraFrame, type FrameMatch } from '../matching/frameMatch';
import { matchRecognizedLines, type LabelIndex } from '../matching/labelIndex';
import type { Frame } from '../services/frameExtractor';
import { recognizeLinesAndDeleteImage, type RecognitionServices } from './recognition';
import type { ScanResult } from './scanSession';

export interface CaptureLoopOptions {
  services: RecognitionServices;
  labelIndex: LabelIndex;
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
  const { services, labelIndex } = options;
  let isStopped = false;
  let failureCount = 0;
  let visualMatch: FrameMatch | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function matchShape(frame: Frame): FrameMatch | null {
    try {
      return matchCameraFrame(labelIndex, decodePngFrame(frame.pngBase64), visualMatch);
    } catch {
      // The frame's text can still match.
      return null;
    }
  }

  async function scanFrame(frame: Frame): Promise<ScanResult> {
    // Text recognition runs on a native thread while this thread computes the hashes.
    const pendingLines = recognizeLinesAndDeleteImage(services, frame);
    visualMatch = matchShape(frame);
    const recognizedLines = await pendingLines;
    const textCandidates = matchRecognizedLines(labelIndex, recognizedLines);
    return { candidates: [...(visualMatch?.candidates ?? []), ...textCandidates], recognizedLines };
  }

  async function captureAndScan(): Promise<ScanResult> {
    try {
      const result = await scanFrame(await options.captureFrame());
      failureCount = 0;
      return result;
    } catch {
      failureCount += 1;
      visualMatch = null;
      return { candidates: [], recognizedLines: [] };
    }
  }

  async function runIteration() {
    options.onCaptureStart();
    const result = await captureAndScan();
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
