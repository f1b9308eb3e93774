import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useBackButton } from '../../../hooks/useBackButton';
import { FloatingBar } from '../../../navigation/FloatingBar';
import { MAX_COMPACT_FONT_SCALE } from '../../../theme/typography';
import { MoveSheet } from '../MoveSheet';
import { useBoxDeletion } from '../useBoxDeletion';
import type { BoxSelection } from './useBoxSelection';
import { useOpenPrintLabels } from './useOpenPrintLabels';

interface Props {
  selection: BoxSelection;
}

/** The bulk actions, in the tab bar's position. */
export function SelectionToolbar({ selection }: Props) {
  const { t } = useTranslation();
  const openPrintLabels = useOpenPrintLabels();
  const confirmAndDelete = useBoxDeletion();
  const [isMoveSheetOpen, setIsMoveSheetOpen] = useState(false);
  const boxIds = [...selection.boxIds];
  useBackButton(selection.exitSelection, useIsFocused());

  async function deleteSelection() {
    if (await confirmAndDelete(boxIds)) selection.exitSelection();
  }

  const actions = [
    {
      icon: 'arrow-redo-outline',
      color: 'text',
      label: t('boxes.move.action'),
      onPress: () => setIsMoveSheetOpen(true),
    },
    {
      icon: 'print-outline',
      color: 'text',
      label: t('boxes.selection.print'),
      onPress: () => openPrintLabels({ boxIds }),
    },
    { icon: 'trash-outline', color: 'danger', label: t('common.delete'), onPress: deleteSelection },
  ] as const;

  return (
    <>
      <FloatingBar role="toolbar">
        {actions.map(({ icon, color, label, onPress }) => (
          <Touchable
            key={icon}
            aria-label={label}
            disabled={boxIds.length === 0}
            onPress={onPress}
            style={styles.action}
          >
            <Icon name={icon} size={22} color={color} />
            <AppText
              variant="headingSmall"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {label}
            </AppText>
          </Touchable>
        ))}
      </FloatingBar>
      {isMoveSheetOpen && (
        <MoveSheet
          boxIds={boxIds}
          onMoved={selection.exitSelection}
          onClose={() => setIsMoveSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
