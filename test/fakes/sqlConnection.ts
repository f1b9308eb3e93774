import Libsql from 'libsql';
import type { SqlConnection } from '../../src/database/sqlConnection';

export interface FakeSqlConnection extends SqlConnection {
  /** Rejects every statement that matches `pattern`, as a full disk does. Null ends the fault. */
  setFailingStatements(pattern: RegExp | null): void;
  close(): void;
}

/** Opens a real SQLite database at `filePath`, in memory by default. */
export function createFakeSqlConnection(filePath = ':memory:'): FakeSqlConnection {
  const database = new Libsql(filePath);
  let failingStatements: RegExp | null = null;

  return {
    async execute(sql, params) {
      if (failingStatements?.test(sql)) throw new Error('database or disk is full');
      const statement = database.prepare(sql);
      if (statement.reader) return statement.raw().all(params) as unknown[][];
      statement.run(params);
      return [];
    },
    setFailingStatements(pattern) {
      failingStatements = pattern;
    },
    close() {
      database.close();
    },
  };
}
