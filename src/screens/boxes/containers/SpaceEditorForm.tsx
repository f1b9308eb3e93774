import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useConfirmation } from '../../../components/ConfirmationProvider';
import { FormTextField } from '../../../components/FormTextField';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScreenBody } from '../../../components/ScreenBody';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SuggestionChips } from '../../../components/SuggestionChips';
import { MAX_NAME_LENGTH } from '../../../config/limits';
import { spaceInputSchema, type SpaceInput } from '../../../database/inputSchemas';
import { useUpdatePreferences } from '../../../hooks/PreferencesProvider';
import { useCreateSpace, useDeleteSpace, useUpdateSpace } from '../../../hooks/useSpaces';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { useWriteRunner } from '../../../hooks/useWriteRunner';
import { useProGate } from '../../../pro/useProGate';
import type { Space } from '../../../types/records';
import { WriteErrorNotice } from '../../WriteErrorNotice';

const SUGGESTION_KEYS = ['home', 'storageUnit', 'office'] as const;

interface Props {
  /** Undefined for a new Space. */
  space: Space | undefined;
}

export function SpaceEditorForm({ space }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const updatePreferences = useUpdatePreferences();
  const { requireSpaceCapacity } = useProGate();
  const createSpace = useCreateSpace();
  const updateSpace = useUpdateSpace();
  const deleteSpace = useDeleteSpace();
  const { runWrite, writeError } = useWriteRunner();
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(spaceInputSchema),
    defaultValues: { name: space?.name ?? '' },
  });
  const allowRemoval = useUnsavedChangesGuard(
    formState.isDirty,
    formState.isSubmitting || deleteSpace.isPending,
  );

  function closeEditor() {
    allowRemoval();
    navigation.goBack();
  }

  async function saveSpace(input: SpaceInput) {
    if (!space) {
      if (!(await requireSpaceCapacity())) return;
      updatePreferences({ currentSpaceId: await createSpace.mutateAsync(input) });
    } else if (formState.isDirty) {
      await updateSpace.mutateAsync({ spaceId: space.id, ...input });
    }
    closeEditor();
  }

  async function confirmAndDelete({ id, name, boxCount }: Space) {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-outline',
      title:
        boxCount > 0
          ? t('boxes.space.deleteTitle', { name, count: boxCount })
          : t('boxes.deletion.titleNamed', { name }),
      message: t('boxes.space.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteSpace.mutateAsync(id);
    closeEditor();
  }

  const submitForm = () => runWrite(handleSubmit(saveSpace));

  return (
    <Screen>
      <ScreenHeader leading="close" title={space ? t('boxes.space.edit') : t('boxes.space.new')} />
      <ScreenBody
        footer={
          <>
            <WriteErrorNotice error={writeError} />
            <Button
              label={t('common.save')}
              isLoading={formState.isSubmitting}
              onPress={submitForm}
            />
          </>
        }
      >
        <Notice tone="accent" icon="home-outline" message={t('boxes.space.introduction')} />
        <FormTextField
          control={control}
          name="name"
          label={t('boxes.fields.name')}
          placeholder={t('boxes.space.namePlaceholder')}
          maxLength={MAX_NAME_LENGTH}
          autoFocus={!space}
          autoCapitalize="words"
          enterKeyHint="done"
          onSubmitEditing={submitForm}
        >
          {!space && (
            <SuggestionChips
              suggestions={SUGGESTION_KEYS.map((key) => t(`boxes.space.suggestions.${key}`))}
              onSelect={(name) =>
                setValue('name', name, { shouldDirty: true, shouldValidate: true })
              }
            />
          )}
        </FormTextField>
        {space && (
          <Button
            label={t('boxes.space.delete')}
            icon="trash-outline"
            variant="dangerOutline"
            onPress={() => runWrite(() => confirmAndDelete(space))}
          />
        )}
      </ScreenBody>
    </Screen>
  );
}
