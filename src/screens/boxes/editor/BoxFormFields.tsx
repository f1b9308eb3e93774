import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/FormTextField';
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_SHELF_LENGTH,
} from '../../../config/limits';
import type { BoxInput } from '../../../database/inputSchemas';
import { UnreadableImageError } from '../../../photos/errors';
import { ShelfSuggestions } from '../ShelfSuggestions';
import { LocationField } from './LocationField';
import { PhotosField } from './PhotosField';
import type { PhotoPicking } from './usePhotoPicking';

interface Props {
  form: UseFormReturn<BoxInput>;
  photoPicking: PhotoPicking;
  spaceId: string;
  writeError: unknown;
}

export function BoxFormFields({ form, photoPicking, spaceId, writeError }: Props) {
  const { t } = useTranslation();
  const { control, setFocus, setValue } = form;
  const locationId = useWatch({ control, name: 'locationId' });

  return (
    <>
      <PhotosField
        photoPicking={photoPicking}
        unreadableUri={
          writeError instanceof UnreadableImageError ? writeError.sourceUri : undefined
        }
      />
      <FormTextField
        control={control}
        name="name"
        label={t('boxes.fields.name')}
        placeholder={t('boxes.editor.namePlaceholder')}
        maxLength={MAX_NAME_LENGTH}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('shelf')}
      />
      <LocationField control={control} spaceId={spaceId} />
      <FormTextField
        control={control}
        name="shelf"
        label={t('boxes.fields.shelf')}
        placeholder={t('boxes.editor.shelfPlaceholder')}
        maxLength={MAX_SHELF_LENGTH}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('description')}
      >
        <ShelfSuggestions
          locationId={locationId}
          onSelect={(shelf) =>
            setValue('shelf', shelf, { shouldDirty: true, shouldValidate: true })
          }
        />
      </FormTextField>
      <FormTextField
        control={control}
        name="description"
        label={t('boxes.fields.description')}
        placeholder={t('boxes.editor.descriptionPlaceholder')}
        maxLength={MAX_DESCRIPTION_LENGTH}
        multiline
      />
      <FormTextField
        control={control}
        name="notes"
        label={t('boxes.fields.notes')}
        placeholder={t('boxes.editor.notesPlaceholder')}
        maxLength={MAX_NOTES_LENGTH}
        multiline
      />
    </>
  );
}
