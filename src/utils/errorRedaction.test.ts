import { inspect } from 'node:util';
import { installErrorRedaction, redactError } from './errorRedaction';

const USER_TEXT = 'passports';

describe('redactError', () => {
  it.each([
    ['a message', new Error(`Failed query\nparams: ${USER_TEXT}`)],
    ['a message line that looks like a frame', new Error(`params:\n    at ${USER_TEXT}:1:2`)],
    ['a cause', new Error('Failed query', { cause: new Error(USER_TEXT) })],
    ['a property', Object.assign(new Error('Failed query'), { params: [USER_TEXT] })],
    ['a thrown string', USER_TEXT],
  ])('removes user text from %s', (_description, thrownValue) => {
    expect(inspect(redactError(thrownValue), { showHidden: true })).not.toContain(USER_TEXT);
  });

  it('keeps the name and the frames of a Hermes stack', () => {
    const frames =
      '    at saveBox (address at index.android.bundle:1:20481)\n    at apply (native)';
    const error = new TypeError(USER_TEXT);
    error.stack = `TypeError: ${USER_TEXT}\n${frames}`;

    expect(redactError(error).stack).toBe(`TypeError\n${frames}`);
  });
});

describe('installErrorRedaction', () => {
  it('passes a redacted fatal error to the previous handler', () => {
    const previousHandler = jest.fn();
    const errorUtils = { getGlobalHandler: () => previousHandler, setGlobalHandler: jest.fn() };
    installErrorRedaction(errorUtils);
    const [installedHandler] = errorUtils.setGlobalHandler.mock.lastCall;

    installedHandler(new Error(USER_TEXT), true);

    expect(previousHandler).toHaveBeenCalledWith(expect.objectContaining({ message: '' }), true);
  });
});
