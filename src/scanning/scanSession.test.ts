import { createLabelIndex } from '../matching/labelIndex';
import { INITIAL_SCAN_SESSION, isCameraMatching, reduceScanSession } from './scanSession';

const qrCandidate = { boxId: 'qrBox', method: 'qr', score: 1, textLength: 0 };
const iconCandidate = { boxId: 'iconBox', method: 'visual', score: 0.9, textLength: 0 };
const textCandidate = {
  boxId: 'textBox',
  method: 'text',
  score: 1,
  textLength: 9,
  labelValue: 'KITCHEN 2',
};

const qrCodeMatched = { type: 'qrCodeMatched', candidate: qrCandidate };
const captureStarted = { type: 'captureStarted' };
const typingStarted = { type: 'typingStarted' };

const finishCapture = (candidates = [], recognizedLines = []) => ({
  type: 'captureFinished',
  result: { candidates, recognizedLines },
});
const runCapture = (candidates, recognizedLines) => [
  captureStarted,
  finishCapture(candidates, recognizedLines),
];
const reduceEvents = (...events) => events.flat().reduce(reduceScanSession, INITIAL_SCAN_SESSION);
const listBoxIds = (session) => session.candidates.map(({ boxId }) => boxId);

test('keeps matching after the capture that found the first match', () => {
  expect(isCameraMatching(reduceEvents(runCapture([iconCandidate])))).toBe(true);
});

test('keeps matching after a capture that started before the first match', () => {
  expect(isCameraMatching(reduceEvents(captureStarted, qrCodeMatched, finishCapture()))).toBe(true);
});

test('stops matching once a capture that started after the first match has finished', () => {
  expect(isCameraMatching(reduceEvents(qrCodeMatched, runCapture()))).toBe(false);
});

test('merges the matches of all methods, QR first and then by score', () => {
  const session = reduceEvents(
    runCapture([iconCandidate]),
    qrCodeMatched,
    runCapture([textCandidate]),
  );

  expect(listBoxIds(session)).toEqual(['qrBox', 'textBox', 'iconBox']);
});

test('ranks a QR code in the viewfinder above one that only the live scanner reports', () => {
  const session = reduceEvents(qrCodeMatched, runCapture([{ ...qrCandidate, boxId: 'aimedBox' }]));

  expect(listBoxIds(session)).toEqual(['aimedBox', 'qrBox']);
});

test('ranks the matches of a library photo and lists each box once', () => {
  const candidates = [iconCandidate, textCandidate, qrCandidate, qrCandidate];
  const session = reduceEvents({ type: 'photoScanned', result: { candidates } });

  expect(listBoxIds(session)).toEqual(['qrBox', 'textBox', 'iconBox']);
});

test('lists every code that the live scanner reports', () => {
  const candidate = { ...qrCandidate, boxId: 'otherBox' };
  const session = reduceEvents(qrCodeMatched, { ...qrCodeMatched, candidate });

  expect(listBoxIds(session)).toEqual(['qrBox', 'otherBox']);
});

test('returns the same session for a repeated QR code', () => {
  const session = reduceEvents(qrCodeMatched);

  expect(reduceScanSession(session, qrCodeMatched)).toBe(session);
});

test('ignores the camera after matching has stopped', () => {
  const session = reduceEvents(
    runCapture([iconCandidate]),
    runCapture(),
    qrCodeMatched,
    runCapture([textCandidate]),
  );

  expect(listBoxIds(session)).toEqual(['iconBox']);
});

test.each(['typingStarted', 'photoRequested', 'dismissed'])(
  'ignores the camera after %s',
  (type) => {
    expect(listBoxIds(reduceEvents({ type }, qrCodeMatched))).toEqual([]);
  },
);

test('stops matching when a candidate is opened', () => {
  expect(isCameraMatching(reduceEvents(qrCodeMatched, { type: 'candidateOpened' }))).toBe(false);
});

test('keeps the matched text when the next frame is misread', () => {
  const session = reduceEvents(runCapture([textCandidate], ['KITCHEN 2']), runCapture([], ['K1T']));

  expect(session.recognizedLines).toEqual(['KITCHEN 2']);
});

test('replaces only the text matches when the text is corrected', () => {
  const result = {
    candidates: [{ ...textCandidate, boxId: 'correctedBox' }],
    recognizedLines: ['ATTIC'],
  };
  const session = reduceEvents(runCapture([iconCandidate, textCandidate]), typingStarted, {
    type: 'textSubmitted',
    result,
  });

  expect(listBoxIds(session)).toEqual(['correctedBox', 'iconBox']);
});

test('returns to the candidates when a correction is cancelled', () => {
  const session = reduceEvents(qrCodeMatched, typingStarted, { type: 'typingCancelled' });

  expect(session).toMatchObject({ phase: 'finished', candidates: [qrCandidate] });
});

test('resumes searching when typing is cancelled without a result', () => {
  expect(reduceEvents(typingStarted, { type: 'typingCancelled' }).phase).toBe('searching');
});

describe('when the labels change', () => {
  const textLabel = { boxId: 'textBox', visualHash: null, normalizedText: 'KITCHEN 2' };
  const changeLabels = (liveBoxIds, labels) => ({
    type: 'labelsChanged',
    labelIndex: createLabelIndex(liveBoxIds, labels),
  });

  test('removes a candidate whose box was deleted', () => {
    const session = reduceEvents(
      runCapture([qrCandidate, textCandidate]),
      changeLabels(['textBox'], [textLabel]),
    );

    expect(listBoxIds(session)).toEqual(['textBox']);
  });

  test('keeps a QR candidate whose box was relabelled', () => {
    const session = reduceEvents(
      qrCodeMatched,
      changeLabels(['qrBox'], [{ ...textLabel, boxId: 'qrBox' }]),
    );

    expect(listBoxIds(session)).toEqual(['qrBox']);
  });

  test('resumes searching when the last candidate is deleted', () => {
    expect(reduceEvents(qrCodeMatched, changeLabels([], [])).phase).toBe('searching');
  });
});
