import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createStore, type StoreApi } from 'zustand';
import type { AppServices } from '../src/services/appServices';
import { createFakeBilling } from '../test/fakes/billing';
import { injectDeviceFaults } from './deviceFaults';
import type { DevOptionsStore } from './devOptionsStore';
import { createFakeBackend } from './fakeBackend/createFakeBackend';

const DEV_SERVER_PORT = 4000;

export interface DevEnvironment {
  services: AppServices;
  optionsStore: DevOptionsStore;
  /** The last sign-in code that the fake backend issued. */
  signInCodeStore: StoreApi<string | null>;
}

/** A phone reaches the dev server on the host that it loaded the bundle from. */
function getDevServerUrl() {
  const metroHost = Platform.OS === 'web' ? location.host : Constants.expoConfig?.hostUri;
  const { hostname } = new URL(`http://${metroHost ?? 'localhost'}`);
  return `http://${hostname}:${DEV_SERVER_PORT}`;
}

/** Imported lazily, because each side's modules throw on the other platform. */
async function createPlatformServices(apiBaseUrl: string) {
  if (Platform.OS === 'web') {
    return (await import('./browser/appServices')).createBrowserServices(apiBaseUrl);
  } else {
    return (await import('../src/services/device/appServices')).createDeviceServices(apiBaseUrl);
  }
}

function createControlledBilling(optionsStore: DevOptionsStore) {
  const { entitlement, store } = optionsStore.getState();
  const billing = createFakeBilling({ scenario: entitlement, behavior: store });
  billing.addPurchaseListener(() => optionsStore.setState({ entitlement: billing.getScenario() }));
  optionsStore.subscribe((options) => {
    billing.setBehavior(options.store);
    if (options.entitlement !== billing.getScenario()) billing.setScenario(options.entitlement);
  });
  return billing;
}

export async function createDevEnvironment(optionsStore: DevOptionsStore): Promise<DevEnvironment> {
  const getOptions = optionsStore.getState;
  const platformServices = await createPlatformServices(getOptions().apiUrl ?? getDevServerUrl());

  const signInCodeStore = createStore<string | null>(() => null);
  const fakeBackend = createFakeBackend({
    generateId: platformServices.generateId,
    getCurrentTime: platformServices.getCurrentTime,
    onSignInCode(email, code) {
      console.info(`Sign-in code for ${email}: ${code}`);
      signInCodeStore.setState(code);
    },
  });

  const services: AppServices = {
    ...platformServices,
    ...injectDeviceFaults(platformServices, getOptions),
    billing: createControlledBilling(optionsStore),
    fetch(input, init) {
      const { backend, fault } = getOptions();
      fakeBackend.setFault(fault);
      return (backend === 'fake' ? fakeBackend : platformServices).fetch(input, init);
    },
  };
  return { services, optionsStore, signInCodeStore };
}
