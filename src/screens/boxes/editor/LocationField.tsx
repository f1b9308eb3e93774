import { useImperativeHandle, useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PickerField } from '../../../components/PickerField';
import { Sheet } from '../../../components/Sheet';
import type { BoxInput } from '../../../database/inputSchemas';
import { useLocationsQuery } from '../../../hooks/useLocations';
import { useSpacesQuery } from '../../../hooks/useSpaces';
import { useValidationMessage } from '../../../hooks/useValidationMessage';
import { InlineLocationForm } from '../containers/InlineLocationForm';
import { LocationOptions } from '../containers/LocationOptions';

interface Props {
  control: Control<BoxInput>;
  /** The Space whose Locations are listed first. */
  spaceId: string;
}

export function LocationField({ control, spaceId }: Props) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'locationId' });
  const errorMessage = useValidationMessage(fieldState.error);
  const { data: spaces = [] } = useSpacesQuery();
  const { data: locations } = useLocationsQuery();
  const [sheetMode, setSheetMode] = useState<'select' | 'create' | null>(null);

  const ownSpaces = spaces.filter(({ id }) => id === spaceId);
  const otherSpaces = spaces.filter(({ id }) => id !== spaceId);
  const needsFirstLocation =
    ownSpaces.length > 0 && locations?.every((location) => location.spaceId !== spaceId);
  const openSheet = () => setSheetMode(needsFirstLocation ? 'create' : 'select');
  const closeSheet = () => setSheetMode(null);

  // Saving focuses the first invalid field. This one's error may be scrolled out of view.
  useImperativeHandle(field.ref, () => ({ focus: openSheet }));

  function selectLocation(locationId: string) {
    field.onChange(locationId);
    closeSheet();
  }

  return (
    <>
      <PickerField
        label={t('boxes.fields.location')}
        value={locations?.find(({ id }) => id === field.value)?.name}
        placeholder={t('boxes.location.choose')}
        errorMessage={errorMessage}
        onPress={openSheet}
      />
      {sheetMode === 'select' && (
        <Sheet title={t('boxes.location.choose')} onClose={closeSheet}>
          <LocationOptions
            spaces={[...ownSpaces, ...otherSpaces]}
            selectedLocationId={field.value}
            onSelect={selectLocation}
          />
        </Sheet>
      )}
      {sheetMode === 'create' && (
        <Sheet title={t('boxes.location.new')} onClose={closeSheet}>
          <InlineLocationForm spaceId={spaceId} onCreated={selectLocation} />
        </Sheet>
      )}
    </>
  );
}
