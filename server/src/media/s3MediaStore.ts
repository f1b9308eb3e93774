import {
  DeleteObjectCommand,
  GetObjectCommand,
  NoSuchKey,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';

import type { S3Config } from '../config.js';
import { formatObjectPath, parseObjectPaths, type MediaStore } from './mediaStore.js';

/** Every option that the SDK could otherwise resolve from instance metadata is explicit. */
export function createS3Client(config: S3Config): S3Client {
  return new S3Client({
    endpoint: config.S3_ENDPOINT,
    region: config.S3_REGION,
    credentials: {
      accessKeyId: config.S3_ACCESS_KEY_ID,
      secretAccessKey: config.S3_SECRET_ACCESS_KEY,
    },
    defaultsMode: 'standard',
    forcePathStyle: config.S3_FORCE_PATH_STYLE,
    // Several S3-compatible stores reject the checksum headers that the SDK adds by default.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: 5_000, socketTimeout: 15_000 },
  });
}

export function createS3MediaStore(config: S3Config): MediaStore {
  const client = createS3Client(config);
  const getObjectInput = (key: string) => ({
    Bucket: config.S3_BUCKET,
    Key: formatObjectPath(key),
  });

  return {
    async putObject(key, bytes) {
      await client.send(
        new PutObjectCommand({ ...getObjectInput(key), Body: bytes, ContentType: 'image/jpeg' }),
      );
    },

    async getObject(key) {
      try {
        const { Body } = await client.send(new GetObjectCommand(getObjectInput(key)));
        return Body ? Buffer.from(await Body.transformToByteArray()) : null;
      } catch (error) {
        if (error instanceof NoSuchKey) return null;
        throw error;
      }
    },

    async deleteObject(key) {
      await client.send(new DeleteObjectCommand(getObjectInput(key)));
    },

    async listKeys() {
      const paths: string[] = [];
      for await (const page of paginateListObjectsV2({ client }, { Bucket: config.S3_BUCKET })) {
        paths.push(...(page.Contents ?? []).flatMap((object) => object.Key ?? []));
      }
      return parseObjectPaths(paths);
    },
  };
}
