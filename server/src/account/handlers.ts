import type { Request, Response } from 'express';

import { runTransaction } from '../database/database.js';
import type { AppDependencies } from '../dependencies.js';
import { deleteAccount, deleteCloudCopy } from './deletion.js';
import type { Account } from './schemas.js';

export function createAccountHandlers({ database, objectDeletionJob }: AppDependencies) {
  function createDeletionHandler(deleteData: typeof deleteAccount) {
    return async (_request: Request, response: Response) => {
      const { userId } = response.locals.session.account;
      await runTransaction(database, (transaction) => deleteData(transaction, userId));
      objectDeletionJob.requestRun();
      response.status(204).end();
    };
  }

  return {
    getAccount: (_request: Request, response: Response<Account>) => {
      response.json(response.locals.session.account);
    },
    deleteAccount: createDeletionHandler(deleteAccount),
    deleteCloudCopy: createDeletionHandler(deleteCloudCopy),
  };
}
