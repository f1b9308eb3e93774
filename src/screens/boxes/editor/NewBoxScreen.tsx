import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { ScreenBody } from '../../../components/ScreenBody';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useToast } from '../../../components/ToastProvider';
import type { BoxInput } from '../../../database/inputSchemas';
import { useCreateBox } from '../../../hooks/useBoxes';
import { useWriteRunner } from '../../../hooks/useWriteRunner';
import type { StackScreenProps } from '../../../navigation/routes';
import { useProGate } from '../../../pro/useProGate';
import { useServices } from '../../../services/ServicesProvider';
import { WriteErrorNotice } from '../../WriteErrorNotice';
import { BoxFormFields } from './BoxFormFields';
import { suggestNextName } from './suggestNextName';
import { useBoxForm } from './useBoxForm';

const EMPTY_BOX: BoxInput = {
  name: '',
  locationId: '',
  shelf: '',
  description: '',
  notes: '',
  photos: [],
};
const DOUBLE_TAP_INTERVAL_MS = 600;

export function NewBoxScreen({ route, navigation }: StackScreenProps<'NewBox'>) {
  const { spaceId, locationId = '', draft } = route.params;
  const { t } = useTranslation();
  const { haptics, getCurrentTime } = useServices();
  const showToast = useToast();
  const { requireBoxCapacity } = useProGate();
  const createBox = useCreateBox();
  const { runWrite, writeError } = useWriteRunner();
  const { form, photoPicking, isPickPending, allowRemoval } = useBoxForm(
    { spaceId },
    { ...EMPTY_BOX, locationId },
    draft,
  );
  const { isDirty, isSubmitting } = form.formState;
  const lastSaveTimeRef = useRef(-Infinity);

  async function saveAndOpen(input: BoxInput) {
    if (!(await requireBoxCapacity())) return;
    const boxId = await createBox.mutateAsync(input);
    haptics.playFeedback('success');
    allowRemoval();
    navigation.replace('BoxDetail', { boxId });
  }

  async function saveAndContinue(input: BoxInput) {
    // The prefilled form is valid as it stands, so the second tap of a double tap would save it.
    const isDoubleTap =
      !isDirty && getCurrentTime() - lastSaveTimeRef.current < DOUBLE_TAP_INTERVAL_MS;
    if (isDoubleTap || !(await requireBoxCapacity())) return;
    await createBox.mutateAsync(input);
    lastSaveTimeRef.current = getCurrentTime();
    haptics.playFeedback('success');
    showToast(t('boxes.editor.saved', { name: input.name }));

    const name = suggestNextName(input.name);
    form.reset(
      { ...EMPTY_BOX, name, locationId: input.locationId, shelf: input.shelf },
      { keepFieldsRef: true },
    );
    form.setFocus(name === '' ? 'name' : 'description');
  }

  return (
    <Screen>
      <ScreenHeader leading="close" title={t('boxes.editor.newTitle')} />
      <ScreenBody
        footer={
          <>
            <WriteErrorNotice error={writeError} />
            <View style={styles.actions}>
              <Button
                variant="outline"
                label={t('boxes.editor.saveAndAdd')}
                isDisabled={isSubmitting || isPickPending}
                style={styles.continueButton}
                onPress={() => runWrite(form.handleSubmit(saveAndContinue))}
              />
              <Button
                label={t('common.save')}
                isLoading={isSubmitting}
                isDisabled={isPickPending}
                style={styles.saveButton}
                onPress={() => runWrite(form.handleSubmit(saveAndOpen))}
              />
            </View>
          </>
        }
      >
        <BoxFormFields
          form={form}
          photoPicking={photoPicking}
          spaceId={spaceId}
          writeError={writeError}
        />
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // These never stack: two rows above the keyboard would leave no room for the form.
  actions: { flexDirection: 'row', gap: 8 },
  continueButton: { flex: 1, paddingHorizontal: 8, paddingVertical: 3 },
  saveButton: { minWidth: '36%' },
});
