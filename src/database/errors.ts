export class UnsupportedDatabaseVersionError extends Error {
  override name = 'UnsupportedDatabaseVersionError';

  constructor(storedVersion: number, supportedVersion: number) {
    super(
      `Database is from a newer release: storedVersion=${storedVersion}, supportedVersion=${supportedVersion}`,
    );
  }
}

export class RecordNotFoundError extends Error {
  override name = 'RecordNotFoundError';

  constructor(
    readonly recordType: 'space' | 'location' | 'box',
    id: string,
  ) {
    super(`Record not found: recordType=${recordType}, id=${id}`);
  }
}

export class RecordLimitError extends Error {
  override name = 'RecordLimitError';

  constructor(
    readonly recordType: 'space' | 'box',
    maxCount: number,
  ) {
    super(`Record limit reached: recordType=${recordType}, maxCount=${maxCount}`);
  }
}

export class LocationNotEmptyError extends Error {
  override name = 'LocationNotEmptyError';

  constructor(
    locationId: string,
    readonly boxCount: number,
  ) {
    super(`Location holds boxes: locationId=${locationId}, boxCount=${boxCount}`);
  }
}
