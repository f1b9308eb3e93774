import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { SYSTEM_SETTINGS_URL } from '../../fakes/linking';
import { resetAppState, setAppState } from '../../support/appState';
import { pressButtons, pressControl } from '../../support/controls';
import { openScan } from './support';

afterEach(resetAppState);

async function openRunningCamera() {
  const app = await openScan();
  await screen.findByText('Point at a label');
  return { ...app, camera: app.services.camera };
}

const openWithPermission = (...permissions) =>
  openScan({ prepareFakes: ({ camera }) => camera.setPermission(...permissions) });

test('starts the camera once the permission request is granted', async () => {
  await openWithPermission('undetermined', 'granted');

  expect(await screen.findByText('Point at a label')).toBeOnTheScreen();
});

test('asks again after the permission prompt was dismissed', async () => {
  const { services } = await openWithPermission('undetermined');
  await screen.findByText('Allow the camera');

  services.camera.setPermission('undetermined', 'granted');
  await pressButtons('Continue');

  expect(await screen.findByText('Point at a label')).toBeOnTheScreen();
});

test('explains a denied permission and opens the system settings', async () => {
  const { services } = await openWithPermission('denied');
  expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();

  await pressButtons('Open Settings');

  expect(services.linking.openedUrls).toEqual([SYSTEM_SETTINGS_URL]);
});

test('starts the camera on return from granting it in the system settings', async () => {
  const { services } = await openWithPermission('denied');
  await screen.findByText('Camera access is off');

  await setAppState('background');
  services.camera.setPermission('granted');
  await setAppState('active');

  expect(await screen.findByText('Point at a label')).toBeOnTheScreen();
});

test.each(['background', 'inactive'])('stops the camera in the %s state', async (appState) => {
  const { camera } = await openRunningCamera();

  await setAppState(appState);

  expect(camera.getPreviewProps()).toBeNull();
});

test('stops the camera on another tab', async () => {
  const { camera } = await openRunningCamera();

  await pressControl('tab', 'Boxes');

  expect(camera.getPreviewProps()).toBeNull();
});

test('captures at once after a restart, although the last capture never settled', async () => {
  const { services } = await openScan({
    prepareFakes: ({ camera }) =>
      jest.spyOn(camera, 'takePicture').mockReturnValue(new Promise(() => {})),
  });
  await screen.findByText('Point at a label');

  await setAppState('background');
  await setAppState('active');

  expect(services.camera.takePicture).toHaveBeenCalledTimes(2);
});

test('retries a failed camera on return to the app', async () => {
  const { camera } = await openRunningCamera();
  await act(async () => camera.getPreviewProps().onError());

  await setAppState('background');
  await setAppState('active');

  expect(camera.getPreviewProps()).not.toBeNull();
});

test('restarts a failed camera on Retry', async () => {
  const { camera } = await openRunningCamera();
  await act(async () => camera.getPreviewProps().onError());
  expect(screen.getByText('The camera isn’t responding')).toBeOnTheScreen();

  await pressButtons('Retry');

  expect(camera.getPreviewProps()).not.toBeNull();
});

test('switches the torch on and off', async () => {
  const { camera } = await openRunningCamera();

  await pressButtons('Turn the light on');
  expect(camera.getPreviewProps().isTorchOn).toBe(true);
  await pressButtons('Turn the light off');
  expect(camera.getPreviewProps().isTorchOn).toBe(false);
});

test('zooms in on a pinch', async () => {
  const { camera } = await openRunningCamera();

  await act(async () =>
    fireGestureHandler(getByGestureTestId('camera-pinch'), [
      { scale: 1 },
      { scale: 1 },
      { scale: 2 },
      { scale: 2 },
    ]),
  );

  expect(camera.getPreviewProps().zoom).toBeGreaterThan(0);
});
