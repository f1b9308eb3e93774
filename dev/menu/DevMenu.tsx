import { useState } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../src/components/AppText';
import { Button } from '../../src/components/Button';
import { ServicesProvider } from '../../src/services/ServicesProvider';
import { themes } from '../../src/theme/theme';
import type { DevEnvironment } from '../devEnvironment';
import { DEV_OPTION_VALUES, MAX_GENERATED_BOX_COUNT, type Sample } from '../devOptions';
import { ChoiceGroup } from './ChoiceGroup';

const SAMPLES: Sample[] = ['home', 'free', 'longest', 1000, MAX_GENERATED_BOX_COUNT];

const OPTION_TITLES = [
  ['entitlement', 'Fake store: what the account owns'],
  ['store', 'Fake store: response'],
  ['backend', 'Backend'],
  ['fault', 'Fake backend: fault'],
  ['storage', 'Device storage'],
  ['photoLibrary', 'Photo library'],
] as const;

interface Props {
  environment: DevEnvironment;
  onLoadSample: (sample: Sample) => void;
}

export function DevMenu({ environment, onLoadSample }: Props) {
  const { services, optionsStore, signInCodeStore } = environment;
  const options = useStore(optionsStore);
  const signInCode = useStore(signInCodeStore);
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = () => setIsOpen(false);

  if (options.menu === 'hidden') return null;
  return (
    <ServicesProvider services={services}>
      <Pressable
        role="button"
        aria-label="Dev menu"
        hitSlop={12}
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <Text allowFontScaling={false} style={styles.handleText}>
          {'D\nE\nV'}
        </Text>
      </Pressable>
      <Modal visible={isOpen} onRequestClose={closeMenu}>
        <View style={styles.panel}>
          <ScrollView contentContainerStyle={styles.content}>
            <AppText role="heading" variant="title">
              Dev menu
            </AppText>
            {signInCode && (
              <AppText selectable color="highlightText">
                Fake backend’s sign-in code: {signInCode}
              </AppText>
            )}
            <ChoiceGroup title="Add sample data" values={SAMPLES} onSelect={onLoadSample} />
            {OPTION_TITLES.map(([name, title]) => (
              <ChoiceGroup
                key={name}
                title={title}
                values={DEV_OPTION_VALUES[name]}
                selectedValue={options[name]}
                onSelect={(value) => optionsStore.setState({ [name]: value })}
              />
            ))}
          </ScrollView>
          <Button label="Close" onPress={closeMenu} style={styles.closeButton} />
        </View>
      </Modal>
    </ServicesProvider>
  );
}

const { colors } = themes.dark;

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: 16,
    paddingVertical: 8,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: colors.highlight,
  },
  handleText: { fontSize: 9, fontWeight: 'bold', textAlign: 'center', color: colors.onAccent },
  panel: { flex: 1, paddingTop: 44, paddingBottom: 34, backgroundColor: colors.background },
  content: { gap: 16, padding: 20 },
  closeButton: { marginHorizontal: 20, marginTop: 10 },
});
