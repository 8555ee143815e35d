import { z } from 'zod';

import { BADGE_CODES } from '@/constants/badges';

import { timestampSchema } from '../local-date';

export const badgeSchema = z.object({
  code: z.enum(BADGE_CODES),
  earnedAt: timestampSchema,
  finish: z.enum(['standard', 'gold']),
});
export type Badge = z.infer<typeof badgeSchema>;
export type BadgeFinish = Badge['finish'];
