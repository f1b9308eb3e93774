import express, { type RequestHandler } from 'express';

import { ApiError } from '../apiError.js';

function createBodyParser(
  createParser: typeof express.raw,
  contentType: string,
  maxByteCount: number,
): RequestHandler {
  const parseBody = createParser({ type: contentType, limit: maxByteCount, inflate: false });

  return (request, response, next) => {
    if (!request.is(contentType)) {
      throw new ApiError('unsupported_media_type', `Expected a body of type ${contentType}.`);
    }
    // Express reads an oversized body to its end before it reports the error.
    if (Number(request.get('Content-Length')) > maxByteCount) {
      throw new ApiError('payload_too_large', `The body exceeds ${maxByteCount} bytes.`);
    }
    parseBody(request, response, next);
  };
}

export function createJsonParser(maxByteCount: number): RequestHandler {
  return createBodyParser(express.json, 'application/json', maxByteCount);
}

export function createJpegParser(maxByteCount: number): RequestHandler {
  return createBodyParser(express.raw, 'image/jpeg', maxByteCount);
}
