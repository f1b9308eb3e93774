import { useState } from 'react';

/**
 * Returns `record`, or its last value once it has been deleted, so that an open editor keeps its
 * input when sync deletes the record.
 */
export function useRetainedRecord<Value>(record: Value | null | undefined): Value | undefined {
  const [retainedRecord, setRetainedRecord] = useState<Value>();
  if (record && record !== retainedRecord) setRetainedRecord(record);
  return record ?? retainedRecord;
}
