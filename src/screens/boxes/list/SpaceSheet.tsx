import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../../components/ListRow';
import { OptionRow } from '../../../components/OptionRow';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { useUpdatePreferences } from '../../../hooks/PreferencesProvider';
import { useSpacesQuery } from '../../../hooks/useSpaces';
import { useProGate } from '../../../pro/useProGate';
import { spacing } from '../../../theme/metrics';
import type { Space } from '../../../types/records';
import { useOpenPrintLabels } from './useOpenPrintLabels';

interface Props {
  currentSpace: Space;
  onClose: () => void;
}

/** The Space picker, with the actions on the current Space. */
export function SpaceSheet({ currentSpace, onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: spaces = [] } = useSpacesQuery();
  const { requireSpaceCapacity } = useProGate();
  const updatePreferences = useUpdatePreferences();
  const openPrintLabels = useOpenPrintLabels();
  const spaceId = currentSpace.id;

  function selectSpace(currentSpaceId: string) {
    onClose();
    updatePreferences({ currentSpaceId });
  }

  async function addSpace() {
    onClose();
    if (await requireSpaceCapacity()) navigation.navigate('SpaceEditor', {});
  }

  function editSpace() {
    onClose();
    navigation.navigate('SpaceEditor', { spaceId });
  }

  function printLabels() {
    onClose();
    return openPrintLabels({ spaceId });
  }

  return (
    <Sheet title={t('boxes.space.pickerTitle')} onClose={onClose}>
      {spaces.map(({ id, name, boxCount }) => (
        <OptionRow
          key={id}
          icon="home-outline"
          title={name}
          subtitle={t('common.boxCount', { count: boxCount })}
          isSelected={id === spaceId}
          onPress={() => selectSpace(id)}
        />
      ))}
      <ListRow icon="add" color="accentText" title={t('boxes.space.new')} onPress={addSpace} />
      <View style={styles.actions}>
        <Section title={currentSpace.name} />
        <ListRow icon="create-outline" title={t('boxes.space.edit')} onPress={editSpace} />
        {currentSpace.boxCount > 0 && (
          <ListRow icon="print-outline" title={t('boxes.printLabels')} onPress={printLabels} />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: spacing.card },
});
