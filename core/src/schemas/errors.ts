import { z } from 'zod';
import { idSchema, isStorableText } from './primitives.ts';

export const errorResponseSchema = z
  .object({
    /** A stable identifier in snake case, such as `stale_version`. */
    code: z.string(),
    message: z.string(),
    /** With 422: messages by dotted field path, such as `conditions.0.speedLimitKmh`. */
    fieldErrors: z.record(z.string(), z.array(z.string())).optional(),
    /** With `duplicate_structure`: the id of the stored structure. */
    duplicateOf: idSchema.optional(),
  })
  .meta({ id: 'Error' });
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

const crashTextSchema = z.string().refine(isStorableText);

/** Has no error message, because a message can quote the user's data. */
export const crashReportSchema = z.object({
  errorName: crashTextSchema.max(100),
  stackFrames: z.array(crashTextSchema.max(300)).max(50),
  appVersion: crashTextSchema.max(40),
  platform: crashTextSchema.max(40),
});
export type CrashReport = z.infer<typeof crashReportSchema>;
