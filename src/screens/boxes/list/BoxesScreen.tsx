import { ErrorState } from '../../../components/ErrorState';
import { Screen } from '../../../components/Screen';
import { ScreenBody } from '../../../components/ScreenBody';
import { Skeleton } from '../../../components/Skeleton';
import { SkeletonList } from '../../../components/SkeletonList';
import { useCurrentSpace } from '../../../hooks/useCurrentSpace';
import { useSpacesQuery } from '../../../hooks/useSpaces';
import { useDraftRecovery } from '../editor/useDraftRecovery';
import { SpaceHome } from './SpaceHome';
import { Welcome } from './Welcome';

export function BoxesScreen() {
  useDraftRecovery();
  return (
    <Screen>
      <BoxesContent />
    </Screen>
  );
}

function BoxesContent() {
  const spacesQuery = useSpacesQuery();
  const space = useCurrentSpace();

  if (space) return <SpaceHome key={space.id} space={space} />;
  if (spacesQuery.isSuccess) return <Welcome />;
  if (spacesQuery.isError) return <ErrorState onRetry={() => spacesQuery.refetch()} />;
  return (
    <ScreenBody>
      <Skeleton height={54} width="60%" />
      <Skeleton height={72} />
      <SkeletonList />
    </ScreenBody>
  );
}
