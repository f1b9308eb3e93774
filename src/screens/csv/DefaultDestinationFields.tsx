import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FormTextField } from '../../components/FormTextField';
import { SuggestionChips } from '../../components/SuggestionChips';
import { MAX_NAME_LENGTH, MAX_SHELF_LENGTH } from '../../config/limits';
import { normalizeForComparison, type Destination } from '../../database/import/importRow';
import type { StoredContainers } from '../../database/import/planSpaces';
import type { MissingField } from './useDefaultDestinationForm';

const MAX_SUGGESTION_COUNT = 20;

interface Props {
  form: UseFormReturn<Destination>;
  missingFields: MissingField[];
  containers: StoredContainers;
}

/** Asks for the Space, Location and shelf of the rows that have none. */
export function DefaultDestinationFields({ form, missingFields, containers }: Props) {
  const { t } = useTranslation();
  const { control, setFocus, setValue } = form;
  const spaceKey = normalizeForComparison(useWatch({ control, name: 'space' }));
  if (missingFields.length === 0) return null;

  const space = containers.spaces.find(({ name }) => normalizeForComparison(name) === spaceKey);
  const otherSpaces = containers.spaces.filter(({ id }) => id !== space?.id);
  const locations = containers.locations.filter(({ spaceId }) => spaceId === space?.id);
  const suggestions = {
    space: otherSpaces.map(({ name }) => name),
    location: [...locations.map(({ name }) => name), t('csv.defaults.unsorted')],
    shelf: [t('csv.defaults.floor'), t('csv.defaults.unsorted')],
  };

  return (
    <>
      <View>
        <AppText role="heading" variant="title">
          {t('csv.defaults.title')}
        </AppText>
        <AppText variant="bodySmall" color="textMuted">
          {t('csv.defaults.message')}
        </AppText>
      </View>
      {missingFields.map(({ field, rowCount }, index) => {
        const nextField = missingFields.at(index + 1)?.field;
        return (
          <FormTextField
            key={field}
            control={control}
            name={field}
            label={t(`csv.fields.${field}`)}
            detail={t('csv.defaults.rowCount', { count: rowCount })}
            placeholder={t(`csv.defaults.placeholders.${field}`)}
            maxLength={field === 'shelf' ? MAX_SHELF_LENGTH : MAX_NAME_LENGTH}
            enterKeyHint={nextField ? 'next' : 'done'}
            submitBehavior={nextField ? 'submit' : 'blurAndSubmit'}
            onSubmitEditing={() => nextField && setFocus(nextField)}
          >
            <SuggestionChips
              suggestions={[...new Set<string>(suggestions[field])].slice(0, MAX_SUGGESTION_COUNT)}
              onSelect={(text) =>
                setValue(field, text, { shouldDirty: true, shouldValidate: true })
              }
            />
          </FormTextField>
        );
      })}
    </>
  );
}
