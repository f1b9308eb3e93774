import NetInfo from '@react-native-community/netinfo';
import { createDeviceNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  fetch: jest.fn(),
  addEventListener: jest.fn(),
}));

it('turns the reachability probe off', () => {
  createDeviceNetwork();

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

it('ignores isInternetReachable, which stays false on iOS without the probe', async () => {
  NetInfo.fetch.mockResolvedValue({ isConnected: true, isInternetReachable: false });

  expect(await createDeviceNetwork().isConnected()).toBe(true);
});

it('notifies a subscriber of connectivity changes only', () => {
  const listener = jest.fn();
  createDeviceNetwork().subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  [true, true, false, false, true].forEach((isConnected) => emitState({ isConnected }));

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
