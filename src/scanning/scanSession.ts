import { rankCandidates, type Candidate } from '../matching/candidates';

export interface ScanResult {
  candidates: Candidate[];
  recognizedLines: string[];
}

export interface PhotoScanResult extends ScanResult {
  hasUnregisteredCode: boolean;
}

/**
 * The camera goes from `searching` to `matched` at the first match, to `confirming` when the next
 * capture starts, and to `finished` when that capture ends. So every method gets a frame of the
 * label, and then the rows stop changing.
 */
export type ScanPhase =
  'searching' | 'matched' | 'confirming' | 'finished' | 'typing' | 'readingPhoto' | 'paused';

export interface ScanSession extends PhotoScanResult {
  phase: ScanPhase;
  /** The input that the result came from; null until there is a result. */
  source: 'camera' | 'photo' | 'typedText' | null;
}

export type ScanEvent =
  | { type: 'qrCodeMatched'; candidate: Candidate }
  | { type: 'captureStarted' }
  | { type: 'captureFinished'; result: ScanResult }
  | { type: 'photoRequested' }
  | { type: 'photoScanned'; result: PhotoScanResult }
  | { type: 'typingStarted' }
  | { type: 'typingCancelled' }
  | { type: 'textSubmitted'; result: ScanResult }
  | { type: 'candidateOpened' }
  | { type: 'boxesChanged'; liveBoxIds: Set<string> }
  | { type: 'dismissed' }
  | { type: 'restarted' };

export const INITIAL_SCAN_SESSION: ScanSession = {
  phase: 'searching',
  source: null,
  candidates: [],
  recognizedLines: [],
  hasUnregisteredCode: false,
};

export function isCameraMatching({ phase }: ScanSession): boolean {
  return phase === 'searching' || phase === 'matched' || phase === 'confirming';
}

export function reduceScanSession(session: ScanSession, event: ScanEvent): ScanSession {
  switch (event.type) {
    case 'qrCodeMatched':
      return addCameraResult(session, { ...session, candidates: [event.candidate] });
    case 'captureStarted':
      return session.phase === 'matched' ? { ...session, phase: 'confirming' } : session;
    case 'captureFinished': {
      const nextSession = addCameraResult(session, event.result);
      return session.phase === 'confirming' ? { ...nextSession, phase: 'finished' } : nextSession;
    }
    case 'photoRequested':
      return { ...INITIAL_SCAN_SESSION, phase: 'readingPhoto' };
    case 'photoScanned': {
      const candidates = rankCandidates(event.result.candidates);
      return { ...event.result, candidates, phase: 'finished', source: 'photo' };
    }
    case 'typingStarted':
      return { ...session, phase: 'typing' };
    case 'typingCancelled':
      return session.source ? { ...session, phase: 'finished' } : INITIAL_SCAN_SESSION;
    case 'textSubmitted':
      return replaceTextResult(session, event.result);
    case 'candidateOpened':
      return { ...session, phase: 'finished' };
    case 'boxesChanged':
      return removeDeletedBoxes(session, event.liveBoxIds);
    case 'dismissed':
      return { ...INITIAL_SCAN_SESSION, phase: 'paused' };
    case 'restarted':
      return INITIAL_SCAN_SESSION;
  }
}

function addCameraResult(session: ScanSession, result: ScanResult): ScanSession {
  if (!isCameraMatching(session)) return session;
  const candidates = rankCandidates([...session.candidates, ...result.candidates]);
  if (session.phase !== 'searching') {
    return { ...session, candidates, recognizedLines: selectBetterLines(session, result) };
  }
  const { recognizedLines } = result;
  if (candidates.length === 0) return { ...session, recognizedLines };
  return { ...session, candidates, recognizedLines, phase: 'matched', source: 'camera' };
}

/** Keeps the text that explains the text candidates when a later frame reads less well. */
function selectBetterLines(earlier: ScanResult, later: ScanResult): string[] {
  const isLaterBetter =
    later.recognizedLines.length > 0 && getBestTextScore(later) >= getBestTextScore(earlier);
  return (isLaterBetter ? later : earlier).recognizedLines;
}

function getBestTextScore({ candidates }: ScanResult): number {
  return Math.max(0, ...candidates.map(({ method, score }) => (method === 'text' ? score : 0)));
}

/** A correction replaces the matches of the misread text. QR and visual matches stay. */
function replaceTextResult(session: ScanSession, result: ScanResult): ScanSession {
  const otherCandidates = session.candidates.filter(({ method }) => method !== 'text');
  return {
    phase: 'finished',
    source: 'typedText',
    candidates: rankCandidates([...otherCandidates, ...result.candidates]),
    recognizedLines: result.recognizedLines,
    hasUnregisteredCode: false,
  };
}

function removeDeletedBoxes(session: ScanSession, liveBoxIds: Set<string>): ScanSession {
  const candidates = session.candidates.filter(({ boxId }) => liveBoxIds.has(boxId));
  if (candidates.length === session.candidates.length) return session;
  return candidates.length > 0 ? { ...session, candidates } : INITIAL_SCAN_SESSION;
}
