import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/FormTextField';
import { MAX_NAME_LENGTH } from '../../../config/limits';
import { locationInputSchema, type LocationInput } from '../../../database/inputSchemas';
import { useCreateLocation } from '../../../hooks/useLocations';
import { useWriteRunner } from '../../../hooks/useWriteRunner';
import { spacing } from '../../../theme/metrics';
import { WriteErrorNotice } from '../../WriteErrorNotice';
import { LocationNameSuggestions } from './LocationNameSuggestions';

interface Props {
  spaceId: string;
  onCreated: (locationId: string) => void;
}

/** Creates a Location from inside a sheet, without navigating to Location Editor. */
export function InlineLocationForm({ spaceId, onCreated }: Props) {
  const { t } = useTranslation();
  const createLocation = useCreateLocation();
  const { runWrite, writeError } = useWriteRunner();
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(locationInputSchema),
    defaultValues: { name: '', note: '' },
  });

  async function saveLocation(input: LocationInput) {
    onCreated(await createLocation.mutateAsync({ spaceId, ...input }));
  }

  const submitForm = () => runWrite(handleSubmit(saveLocation));

  return (
    <View style={styles.form}>
      <FormTextField
        control={control}
        name="name"
        label={t('boxes.location.newName')}
        placeholder={t('boxes.location.namePlaceholder')}
        maxLength={MAX_NAME_LENGTH}
        isInSheet
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      >
        <LocationNameSuggestions
          spaceId={spaceId}
          onSelect={(name) => setValue('name', name, { shouldValidate: true })}
        />
      </FormTextField>
      <WriteErrorNotice error={writeError} />
      <Button
        label={t('boxes.location.create')}
        // The sheet stays on screen while it closes.
        isLoading={formState.isSubmitting || createLocation.isSuccess}
        onPress={submitForm}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.list },
});
