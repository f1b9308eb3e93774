import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useConfirmation } from '../../../components/ConfirmationProvider';
import { FormTextField } from '../../../components/FormTextField';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScreenBody } from '../../../components/ScreenBody';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { MAX_LOCATION_NOTE_LENGTH, MAX_NAME_LENGTH } from '../../../config/limits';
import { locationInputSchema, type LocationInput } from '../../../database/inputSchemas';
import {
  useCreateLocation,
  useDeleteLocation,
  useUpdateLocation,
} from '../../../hooks/useLocations';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { useWriteRunner } from '../../../hooks/useWriteRunner';
import type { Location } from '../../../types/records';
import { WriteErrorNotice } from '../../WriteErrorNotice';
import { LocationNameSuggestions } from './LocationNameSuggestions';

interface Props {
  spaceId: string;
  /** Undefined for a new Location. */
  location: Location | undefined;
}

export function LocationEditorForm({ spaceId, location }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const createLocation = useCreateLocation();
  const updateLocation = useUpdateLocation();
  const deleteLocation = useDeleteLocation();
  const { runWrite, writeError } = useWriteRunner();
  const { control, formState, handleSubmit, setFocus, setValue } = useForm({
    resolver: zodResolver(locationInputSchema),
    // A field that the user has not edited follows changes that arrive by sync.
    values: { name: location?.name ?? '', note: location?.note ?? '' },
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });
  const allowRemoval = useUnsavedChangesGuard(
    Object.keys(formState.dirtyFields).length > 0,
    formState.isSubmitting || deleteLocation.isPending,
  );

  function closeEditor() {
    allowRemoval();
    navigation.goBack();
  }

  async function saveLocation(input: LocationInput) {
    if (location) await updateLocation.mutateAsync({ locationId: location.id, ...input });
    else await createLocation.mutateAsync({ spaceId, ...input });
    closeEditor();
  }

  async function confirmAndDelete({ id, name }: Location) {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-outline',
      title: t('boxes.deletion.titleNamed', { name }),
      message: t('boxes.location.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteLocation.mutateAsync(id);
    closeEditor();
  }

  return (
    <Screen>
      <ScreenHeader
        leading="close"
        title={location ? t('boxes.location.edit') : t('boxes.location.new')}
      />
      <ScreenBody
        footer={
          <>
            <WriteErrorNotice error={writeError} />
            <Button
              label={t('common.save')}
              isLoading={formState.isSubmitting}
              onPress={() => runWrite(handleSubmit(saveLocation))}
            />
          </>
        }
      >
        <Notice tone="accent" icon="location-outline" message={t('boxes.location.introduction')} />
        <FormTextField
          control={control}
          name="name"
          label={t('boxes.fields.name')}
          placeholder={t('boxes.location.namePlaceholder')}
          maxLength={MAX_NAME_LENGTH}
          autoFocus={!location}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('note')}
        >
          {!location && (
            <LocationNameSuggestions
              spaceId={spaceId}
              onSelect={(name) =>
                setValue('name', name, { shouldDirty: true, shouldValidate: true })
              }
            />
          )}
        </FormTextField>
        <FormTextField
          control={control}
          name="note"
          label={t('boxes.location.note')}
          placeholder={t('boxes.location.notePlaceholder')}
          maxLength={MAX_LOCATION_NOTE_LENGTH}
          multiline
        />
        {location && (
          <Button
            label={t('boxes.location.delete')}
            icon="trash-outline"
            variant="dangerOutline"
            isDisabled={location.boxCount > 0}
            onPress={() => runWrite(() => confirmAndDelete(location))}
          />
        )}
        {location && location.boxCount > 0 && (
          <AppText variant="bodySmall" color="textMuted" align="center">
            {t('common.errors.locationNotEmpty', { count: location.boxCount })}
          </AppText>
        )}
      </ScreenBody>
    </Screen>
  );
}
