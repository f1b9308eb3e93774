import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { PickerField } from '../../components/PickerField';
import { Sheet } from '../../components/Sheet';
import { useToast } from '../../components/ToastProvider';
import { MAX_SHELF_LENGTH } from '../../config/limits';
import { moveInputSchema, type MoveInput } from '../../database/inputSchemas';
import { useMoveBoxes } from '../../hooks/useBoxes';
import { useLocationsQuery } from '../../hooks/useLocations';
import { useSpacesQuery } from '../../hooks/useSpaces';
import { useWriteRunner } from '../../hooks/useWriteRunner';
import { spacing } from '../../theme/metrics';
import { WriteErrorNotice } from '../WriteErrorNotice';
import { LocationOptions } from './containers/LocationOptions';
import { ShelfSuggestions } from './ShelfSuggestions';

interface Props {
  boxIds: string[];
  /** Marked in the list when one box is moved. */
  currentLocationId?: string;
  onMoved: () => void;
  onClose: () => void;
}

/** Asks for a Location, then for an optional new shelf, and moves the boxes. */
export function MoveSheet({ boxIds, currentLocationId, onMoved, onClose }: Props) {
  const { t } = useTranslation();
  const showToast = useToast();
  const moveBoxes = useMoveBoxes();
  const { data: spaces = [] } = useSpacesQuery();
  const { data: locations } = useLocationsQuery();
  const { runWrite, writeError } = useWriteRunner();
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(moveInputSchema),
    defaultValues: { locationId: '', shelf: '' },
  });
  const locationId = useWatch({ control, name: 'locationId' });
  const destination = locations?.find((location) => location.id === locationId);
  const count = boxIds.length;

  async function submitMove(input: MoveInput) {
    await moveBoxes.mutateAsync({ boxIds, ...input });
    showToast(t('boxes.move.done', { count, location: destination?.name }));
    onMoved();
  }

  return (
    <Sheet title={t('boxes.move.title', { count })} onClose={onClose}>
      {destination ? (
        <View style={styles.form}>
          <PickerField
            label={t('boxes.move.destination')}
            value={`${destination.spaceName} › ${destination.name}`}
            onPress={() => setValue('locationId', '')}
          />
          <FormTextField
            control={control}
            name="shelf"
            label={t('boxes.move.shelf')}
            placeholder={t('boxes.move.shelfPlaceholder', { count })}
            maxLength={MAX_SHELF_LENGTH}
            isInSheet
            enterKeyHint="done"
          >
            <ShelfSuggestions
              locationId={destination.id}
              onSelect={(shelf) => setValue('shelf', shelf, { shouldValidate: true })}
            />
          </FormTextField>
          <WriteErrorNotice error={writeError} />
          <Button
            label={t('boxes.move.confirm')}
            isLoading={formState.isSubmitting}
            onPress={() => runWrite(handleSubmit(submitMove))}
          />
        </View>
      ) : (
        <LocationOptions
          spaces={spaces}
          selectedLocationId={currentLocationId}
          onSelect={(selectedId) => setValue('locationId', selectedId)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.card },
});
