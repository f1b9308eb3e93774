import { decodeText } from './decodeText';

// Hermes has no TextDecoder, so the app runs on the one that Expo installs.
const { TextDecoder: ExpoTextDecoder } = jest.requireActual('expo/src/winter/TextDecoder');
const NodeTextDecoder = TextDecoder;

describe.each([
  ['Node', NodeTextDecoder],
  ['Expo', ExpoTextDecoder],
])('with the TextDecoder of %s', (_runtime, Decoder) => {
  beforeEach(() => {
    globalThis.TextDecoder = Decoder;
  });
  afterEach(() => {
    globalThis.TextDecoder = NodeTextDecoder;
  });

  it('decodes UTF-8 and removes the byte order mark', () => {
    expect(decodeText(Buffer.from('\ufeffMünchen 邮箱 📦'))).toBe('München 邮箱 📦');
  });

  it.each([
    ['Windows-1252', 'encoding', Buffer.from('name\nMünchen', 'latin1')],
    ['UTF-16', 'encoding', Buffer.from('\ufeffname\nTools', 'utf16le')],
    ['UTF-16 without a byte order mark', 'encoding', Buffer.from('name\nTools', 'utf16le')],
    ['big-endian UTF-16', 'encoding', Buffer.from('name\nTools', 'utf16le').swap16()],
    ['a truncated character', 'encoding', Buffer.from('name\nCafé').subarray(0, -1)],
    ['an .xlsx file', 'workbook', Buffer.from('504b030414000600', 'hex')],
    ['an .xls file', 'workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ])('rejects %s with the code %s', (_description, code, bytes) => {
    expect(() => decodeText(bytes)).toThrow(`code=${code}`);
  });
});
