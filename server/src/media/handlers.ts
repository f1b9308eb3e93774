import type { Request, Response } from 'express';

import { ApiError, rethrowAsUnavailable } from '../apiError.js';
import type { AppDependencies } from '../dependencies.js';
import { parseInput } from '../validation.js';
import { findMedia } from './queries.js';
import { mediaParametersSchema } from './schemas.js';
import { storeMedia } from './storeMedia.js';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

function isJpeg(body: unknown): body is Buffer {
  return Buffer.isBuffer(body) && body.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE);
}

export function createMediaHandlers(dependencies: AppDependencies) {
  const { database, mediaStore } = dependencies;

  return {
    uploadMedia: async (request: Request, response: Response) => {
      const { photoId } = parseInput(mediaParametersSchema, request.params);
      if (!isJpeg(request.body)) {
        throw new ApiError('unsupported_media_type', 'The body lacks the JPEG signature FF D8 FF.');
      }
      await storeMedia(dependencies, response.locals.session.account, photoId, request.body);
      response.status(204).end();
    },

    downloadMedia: async (request: Request, response: Response) => {
      const { photoId } = parseInput(mediaParametersSchema, request.params);
      const row = await findMedia(database, response.locals.session.account.userId, photoId);
      if (!row?.objectKey) throw new ApiError('media_not_found');

      const bytes = await mediaStore
        .getObject(row.objectKey)
        .catch(rethrowAsUnavailable('MediaStore'));
      if (!bytes) throw new ApiError('media_not_found');
      response.type('image/jpeg').send(bytes);
    },
  };
}
