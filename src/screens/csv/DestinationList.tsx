import { useDeferredValue, useMemo } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import type { ImportPreview } from '../../database/import/boxImport';
import type { Destination } from '../../database/import/importRow';
import { planSpaces } from '../../database/import/planSpaces';
import { ExpandableList } from './ExpandableList';

interface Props {
  preview: ImportPreview;
  control: Control<Destination>;
}

/** The Spaces and Locations that receive boxes, following the default destination as it is typed. */
export function DestinationList({ preview, control }: Props) {
  const { t } = useTranslation();
  const defaultSpace = useDeferredValue(useWatch({ control, name: 'space' }).trim());
  const defaultLocation = useDeferredValue(useWatch({ control, name: 'location' }).trim());
  const spaces = useMemo(() => {
    const defaults = { space: defaultSpace, location: defaultLocation };
    return planSpaces(preview.newRows, defaults, preview.containers);
  }, [preview, defaultSpace, defaultLocation]);
  const locations = spaces.flatMap((space) =>
    space.locations.map((location) => ({ ...location, spaceName: space.name })),
  );

  function renderBadge({ storedId, name }: { storedId: string | undefined; name: string }) {
    const isNew = storedId === undefined && name !== '';
    return isNew && <Badge label={t('csv.preview.newBadge')} tone="accent" />;
  }

  return (
    <>
      <ExpandableList
        title={t('csv.preview.spaces')}
        items={spaces}
        renderItem={(space) => (
          <ListRow
            icon="home-outline"
            title={space.name || t('csv.preview.notChosen')}
            subtitle={t('common.boxCount', {
              count: space.locations.reduce((sum, { rows }) => sum + rows.length, 0),
            })}
            trailing={renderBadge(space)}
          />
        )}
      />
      <ExpandableList
        title={t('csv.preview.locations')}
        items={locations}
        renderItem={(location) => {
          const boxCount = t('common.boxCount', { count: location.rows.length });
          return (
            <ListRow
              icon="location-outline"
              title={location.name || t('csv.preview.notChosen')}
              subtitle={spaces.length > 1 ? `${boxCount} · ${location.spaceName}` : boxCount}
              trailing={renderBadge(location)}
            />
          );
        }}
      />
    </>
  );
}
