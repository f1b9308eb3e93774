import type { AppServices } from '../src/services/appServices';
import type { DevOptions } from './devOptions';

type FaultyServices = Pick<AppServices, 'openSqlConnection' | 'fileStorage' | 'photoPicker'>;

const WRITE_STATEMENT_PATTERN = /^\s*(insert|update|delete)\b/i;

/** Returns services that fail as the `storage` and `photoLibrary` options say at each call. */
export function injectDeviceFaults(
  { openSqlConnection, fileStorage, photoPicker }: FaultyServices,
  getOptions: () => DevOptions,
): FaultyServices {
  function assertDiskNotFull() {
    if (getOptions().storage === 'full') throw new Error('database or disk is full');
  }

  function guardWrite<Args extends unknown[], Result>(write: (...args: Args) => Promise<Result>) {
    return async (...args: Args) => {
      assertDiskNotFull();
      return write(...args);
    };
  }

  return {
    async openSqlConnection() {
      const connection = await openSqlConnection();
      return {
        async execute(sql, params) {
          const { storage } = getOptions();
          if (storage === 'unreadable') throw new Error('disk I/O error');
          if (storage === 'unresponsive') await new Promise(() => {});
          if (WRITE_STATEMENT_PATTERN.test(sql)) assertDiskNotFull();
          return connection.execute(sql, params);
        },
      };
    },
    fileStorage: {
      ...fileStorage,
      writeFile: guardWrite(fileStorage.writeFile),
      storeTemporaryFile: guardWrite(fileStorage.storeTemporaryFile),
      writeTemporaryFile: guardWrite(fileStorage.writeTemporaryFile),
      renameTemporaryFile: guardWrite(fileStorage.renameTemporaryFile),
    },
    photoPicker: {
      ...photoPicker,
      isLibraryDenied: async () =>
        getOptions().photoLibrary === 'denied' || photoPicker.isLibraryDenied(),
    },
  };
}
