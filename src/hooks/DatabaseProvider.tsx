import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { deleteOrphanedMedia } from '../database/orphanedMedia';
import { openRepositoryContext, type RepositoryContext } from '../database/repositoryContext';
import { useServices } from '../services/ServicesProvider';

/** Keeps the directory listing out of the launch. */
const ORPHAN_CLEANUP_DELAY_MS = 10_000;

const DatabaseContext = createContext<RepositoryContext | null>(null);

type DatabaseState =
  { status: 'opening' } | { status: 'open'; context: RepositoryContext } | { status: 'failed' };

interface Props {
  renderError: (retry: () => void) => ReactNode;
  children: ReactNode;
}

/** Opens and migrates the database, and renders nothing until that has finished. */
export function DatabaseProvider({ renderError, children }: Props) {
  const services = useServices();
  const [state, setState] = useState<DatabaseState>({ status: 'opening' });

  useEffect(() => {
    if (state.status !== 'opening') return;
    services
      .openSqlConnection()
      .then((connection) => openRepositoryContext(connection, services))
      .then(
        (context) => setState({ status: 'open', context }),
        () => setState({ status: 'failed' }),
      );
  }, [services, state]);

  useEffect(() => {
    if (state.status !== 'open') return;
    const timer = setTimeout(() => {
      // A failure costs only disk space, and the next launch tries again.
      deleteOrphanedMedia(state.context).catch(() => undefined);
    }, ORPHAN_CLEANUP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [state]);

  if (state.status === 'opening') return null;
  if (state.status === 'failed') {
    return renderError(() => setState({ status: 'opening' }));
  }
  return <DatabaseContext value={state.context}>{children}</DatabaseContext>;
}

export function useRepositoryContext(): RepositoryContext {
  const context = use(DatabaseContext);
  if (!context) throw new Error('useRepositoryContext requires a DatabaseProvider ancestor');
  return context;
}
