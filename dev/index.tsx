import { registerRootComponent } from 'expo';
import { Suspense } from 'react';
import { Platform } from 'react-native';
import { consumeUrlParameters } from './browser/launchParameters';
import { DevApp } from './DevApp';
import { createDevEnvironment } from './devEnvironment';
import { sampleSchema } from './devOptions';
import { loadDevOptionsStore } from './devOptionsStore';
import { loadSample } from './samples/loadSample';

async function prepareEnvironment() {
  const isBrowser = Platform.OS === 'web';
  const { sample, ...optionParameters } = isBrowser
    ? consumeUrlParameters()
    : ({} as Record<string, string>);
  const environment = await createDevEnvironment(await loadDevOptionsStore(optionParameters));
  if (sample) await loadSample(environment.services, sampleSchema.parse(sample));
  if (isBrowser) window.setDevOptions = environment.optionsStore.setState;
  return environment;
}

const environmentPromise = prepareEnvironment();

registerRootComponent(() => (
  <Suspense>
    <DevApp environmentPromise={environmentPromise} />
  </Suspense>
));
