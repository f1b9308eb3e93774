import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type ResponseConfig,
} from '@asteasolutions/zod-to-openapi';

import { API_ERRORS, errorResponseSchema, type ApiErrorCode } from '../../src/apiError.js';
import { OPERATIONS } from './operations.js';

/** Returns one response for each status, with the codes of that status in its description. */
function createErrorResponses(errorCodes: ApiErrorCode[]) {
  const responses: Record<number, ResponseConfig> = {};
  for (const code of new Set(errorCodes)) {
    const { status, description } = API_ERRORS[code];
    const lines = [responses[status]?.description, `- \`${code}\`: ${description}`];
    responses[status] = {
      description: lines.filter(Boolean).join('\n'),
      content: { 'application/json': { schema: errorResponseSchema } },
    };
  }
  return responses;
}

export function createOpenApiDocument() {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'session', { type: 'http', scheme: 'bearer' });

  for (const { errorCodes, ...route } of OPERATIONS) {
    registry.registerPath({
      ...route,
      security: errorCodes.includes('invalid_session') ? [{ session: [] }] : [],
      responses: {
        ...route.responses,
        ...createErrorResponses([...errorCodes, 'internal_error', 'service_unavailable']),
      },
    });
  }

  const document = new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: {
      title: 'Whichbox API',
      version: '1.0.0',
      description:
        'Accounts, purchase verification, sync and media for Whichbox Pro. Sync and media routes check the session (401), then the entitlement (403), then the syncEpoch (409).',
    },
  });

  // An OpenAPI discriminator must map to object schemas, and three record types are unions.
  const syncRecord = document.components?.schemas?.SyncRecord;
  if (syncRecord && 'discriminator' in syncRecord) delete syncRecord.discriminator;
  return document;
}
