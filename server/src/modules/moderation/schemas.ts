import { z } from '@hono/zod-openapi';

import { instantSchema, uuidSchema } from '../../http/schemas';

export const REPORT_REASONS = ['inappropriate', 'copyright', 'spam', 'other'] as const;
export const MAX_REPORT_DETAILS_LENGTH = 1000;

export const abuseReportRequestSchema = z
  .object({
    reason: z.enum(REPORT_REASONS),
    details: z.string().trim().max(MAX_REPORT_DETAILS_LENGTH).optional(),
  })
  .openapi('AbuseReportRequest');

export type AbuseReportRequest = z.infer<typeof abuseReportRequestSchema>;

const blockedUserSchema = z
  .object({ id: uuidSchema, displayName: z.string(), blockedAt: instantSchema })
  .openapi('BlockedUser');

export type BlockedUser = z.infer<typeof blockedUserSchema>;

export const blockedUserListSchema = z
  .object({ items: z.array(blockedUserSchema) })
  .openapi('BlockedUserList');

export const blockedUserParamsSchema = z.object({ userId: uuidSchema });
