import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  recordMetadataShape,
  timestampSchema,
  versionSchema,
} from './primitives.ts';
import { regionSchema } from './region.ts';

const EMAIL_MESSAGE = 'Enter an e-mail address like name@example.com.';
const emailSchema = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE));

export const codeRequestSchema = z.object({ email: emailSchema });
export const codeVerificationSchema = z.object({
  email: emailSchema,
  code: z
    .string('Enter the six-digit code.')
    .trim()
    .regex(/^\d{6}$/, 'Enter the six-digit code.'),
});

export const roleSchema = z.enum(['manager', 'driver'], 'Choose manager or driver.');
export type Role = z.infer<typeof roleSchema>;

const displayNameSchema = createTextSchema('Name', 120);
const memberFields = z.object({ role: roleSchema, displayName: displayNameSchema });

export const memberInputSchema = memberFields.extend({ id: idSchema.optional() });
export const memberPatchSchema = memberFields.extend({ version: versionSchema }).partial();
export const memberSchema = memberFields
  .extend({
    ...recordMetadataShape,
    userId: idSchema.nullable(),
    status: z.enum(['invited', 'active', 'removed']),
    /** Null once used, and always null for a driver who reads the record. */
    inviteCode: z.string().nullable(),
    inviteExpiresAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Member' });
export type MemberFields = z.infer<typeof memberFields>;
export type Member = z.infer<typeof memberSchema>;

const fleetFields = z.object({
  name: createTextSchema('Fleet name', 120),
  regionsEnabled: z
    .array(regionSchema)
    .min(1, 'Choose at least one region.')
    .max(regionSchema.options.length),
});

export const fleetInputSchema = fleetFields.extend({ displayName: displayNameSchema });
export const fleetPatchSchema = fleetFields.extend({ version: versionSchema }).partial();
export const fleetSchema = fleetFields
  .extend({ id: idSchema, version: versionSchema, createdAt: timestampSchema })
  .meta({ id: 'Fleet' });
export type FleetInput = z.infer<typeof fleetInputSchema>;
export type FleetPatch = z.infer<typeof fleetPatchSchema>;
export type Fleet = z.infer<typeof fleetSchema>;

export const fleetJoinSchema = z.object({
  inviteCode: createTextSchema('Invite code', 40),
  displayName: displayNameSchema,
});
export type FleetJoin = z.infer<typeof fleetJoinSchema>;

export const signInResponseSchema = z.object({
  accessToken: z.string(),
  member: memberSchema.nullable(),
});
export type SignInResponse = z.infer<typeof signInResponseSchema>;

export const membershipSchema = z.object({ fleet: fleetSchema, member: memberSchema });
export type Membership = z.infer<typeof membershipSchema>;

export const accountSchema = z.object({
  userId: idSchema,
  email: z.string(),
  member: memberSchema.nullable(),
  fleet: fleetSchema.nullable(),
});
export type Account = z.infer<typeof accountSchema>;
