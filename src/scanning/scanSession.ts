import { rankCandidates, type Candidate } from '../matching/candidates';
import { isCandidateCurrent, type LabelIndex } from '../matching/labelIndex';
import { EMPTY_SCAN_RESULT, type ScanResult } from './scanFrame';

/**
 * The camera goes from `searching` to `matched` at the first match, to `confirming` when the next
 * capture starts, and to `finished` when that capture ends. So every method gets a frame of the
 * label, and then the rows stop changing.
 */
type ScanPhase =
  'searching' | 'matched' | 'confirming' | 'finished' | 'typing' | 'readingPhoto' | 'paused';

export interface ScanSession extends ScanResult {
  phase: ScanPhase;
  /** The input that the result came from; null until there is a result. */
  source: 'camera' | 'photo' | 'typedText' | null;
}

type ScanEvent =
  | { type: 'qrCodeMatched'; candidate: Candidate }
  | { type: 'captureStarted' }
  | { type: 'captureFinished'; result: ScanResult }
  | { type: 'photoRequested' }
  | { type: 'photoScanned'; result: ScanResult }
  | { type: 'typingStarted' }
  | { type: 'typingCancelled' }
  | { type: 'textSubmitted'; result: ScanResult }
  | { type: 'candidateOpened' }
  | { type: 'labelsChanged'; labelIndex: LabelIndex }
  | { type: 'dismissed' }
  | { type: 'restarted' };

export const INITIAL_SCAN_SESSION: ScanSession = {
  ...EMPTY_SCAN_RESULT,
  phase: 'searching',
  source: null,
};

export function isCameraMatching({ phase }: ScanSession): boolean {
  return phase === 'searching' || phase === 'matched' || phase === 'confirming';
}

export function reduceScanSession(session: ScanSession, event: ScanEvent): ScanSession {
  switch (event.type) {
    case 'qrCodeMatched':
      return addLiveQrCandidate(session, event.candidate);
    case 'captureStarted':
      return session.phase === 'matched' ? { ...session, phase: 'confirming' } : session;
    case 'captureFinished': {
      const nextSession = addCaptureResult(session, event.result);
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
    case 'labelsChanged':
      return removeStaleCandidates(session, event.labelIndex);
    case 'dismissed':
      return { ...INITIAL_SCAN_SESSION, phase: 'paused' };
    case 'restarted':
      return INITIAL_SCAN_SESSION;
  }
}

/** The live scanner repeats a code for every video frame, so a repeat returns `session` itself. */
function addLiveQrCandidate(session: ScanSession, candidate: Candidate): ScanSession {
  const isListed = session.candidates.some(
    ({ boxId, method }) => boxId === candidate.boxId && method === 'qr',
  );
  if (isListed || !isCameraMatching(session)) return session;
  const candidates = rankCandidates([...session.candidates, candidate]);
  if (session.phase !== 'searching') return { ...session, candidates };
  return { ...EMPTY_SCAN_RESULT, candidates, phase: 'matched', source: 'camera' };
}

function addCaptureResult(session: ScanSession, result: ScanResult): ScanSession {
  if (!isCameraMatching(session)) return session;
  // Ties keep this order, so a code in the viewfinder ranks above those elsewhere on screen.
  const candidates = rankCandidates([...result.candidates, ...session.candidates]);
  if (session.phase !== 'searching') {
    return {
      ...session,
      candidates,
      recognizedLines: selectBetterLines(session, result),
      hasUnregisteredCode: session.hasUnregisteredCode || result.hasUnregisteredCode,
    };
  }
  if (candidates.length === 0) return { ...session, recognizedLines: result.recognizedLines };
  return { ...result, candidates, phase: 'matched', source: 'camera' };
}

/** Returns the lines of `later`, unless they are empty or their best text score is lower. */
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
  const candidates = rankCandidates([...otherCandidates, ...result.candidates]);
  return { ...result, candidates, phase: 'finished', source: 'typedText' };
}

/** Scanning resumes when no candidate remains, unless the user is typing. */
function removeStaleCandidates(session: ScanSession, labelIndex: LabelIndex): ScanSession {
  const candidates = session.candidates.filter((candidate) =>
    isCandidateCurrent(labelIndex, candidate),
  );
  if (candidates.length === session.candidates.length) return session;
  if (candidates.length > 0) return { ...session, candidates };
  if (session.phase === 'typing') return { ...session, candidates, source: null };
  return INITIAL_SCAN_SESSION;
}
