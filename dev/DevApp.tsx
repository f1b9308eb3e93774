import { use, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { App } from '../App';
import type { DevEnvironment } from './devEnvironment';
import type { Sample } from './devOptions';
import { DevMenu } from './menu/DevMenu';
import { loadSample } from './samples/loadSample';

interface Props {
  environmentPromise: Promise<DevEnvironment>;
}

export function DevApp({ environmentPromise }: Props) {
  const environment = use(environmentPromise);
  const [isLoadingSample, setIsLoadingSample] = useState(false);

  // The app is unmounted meanwhile, so that it restarts with fresh queries and shares no transaction.
  async function handleLoadSample(sample: Sample) {
    setIsLoadingSample(true);
    try {
      await loadSample(environment.services, sample);
    } finally {
      setIsLoadingSample(false);
    }
  }

  if (isLoadingSample) return <ActivityIndicator size="large" style={styles.root} />;
  return (
    <View style={styles.root}>
      <App services={environment.services} />
      <DevMenu environment={environment} onLoadSample={handleLoadSample} />
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
