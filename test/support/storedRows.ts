import { eq } from 'drizzle-orm';
import type { RepositoryContext } from '../../src/database/repositoryContext';
import type { RecordTable } from '../../src/database/schema';

// These functions bypass the repositories, to inspect sync columns or to act as a pull would.

export async function readRow<Table extends RecordTable>(
  { database }: RepositoryContext,
  table: Table,
  id: string,
) {
  const row = await database.runQuery((executor) =>
    executor
      .select()
      .from(table as RecordTable)
      .where(eq(table.id, id))
      .get(),
  );
  return row as Table['$inferSelect'] | undefined;
}

export async function updateRow<Table extends RecordTable>(
  { database }: RepositoryContext,
  table: Table,
  id: string,
  columns: Partial<Table['$inferSelect']>,
) {
  await database.runQuery((executor) =>
    executor
      .update(table as RecordTable)
      .set(columns)
      .where(eq(table.id, id)),
  );
}

export async function deleteRow({ database }: RepositoryContext, table: RecordTable, id: string) {
  await database.runQuery((executor) => executor.delete(table).where(eq(table.id, id)));
}
