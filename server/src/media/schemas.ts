import { z } from 'zod';

import { uuidSchema } from '../validation.js';

export const mediaParametersSchema = z.object({
  photoId: uuidSchema.describe(
    'A media id: the id of a photo, or the referenceImageId of a label.',
  ),
});
