import { z } from 'zod';

import { timestampSchema } from '../local-date';

export const shareLinkSchema = z.object({
  id: z.string(),
  code: z.string().length(8),
  shelfIds: z.array(z.string()),
  createdAt: timestampSchema,
  revoked: z.boolean(),
});
export type ShareLink = z.infer<typeof shareLinkSchema>;
