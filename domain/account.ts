import { boolean, type InferType, object, string } from 'yup';

import { digitsOf, emailField, newPasswordField, passwordField, problem, requiredText } from './fields';
import { limits } from './limits';
import { DAY, MINUTE } from './time';

export const languages = ['en', 'ko'] as const;
export type Language = (typeof languages)[number];

export type Role = 'resident' | 'case_member' | 'counselor';

/** The fields of a profile that its owner may write. */
export type Preferences = { displayName: string; language: Language; replyNotice: boolean; shareResults: boolean };

/** `users/{uid}`. Times are milliseconds since 1970, here and in every other document. */
export type Profile = Preferences & {
  id: string;
  email: string;
  role: Role;
  manager: boolean;
  createdAt: number;
  disclaimerAcceptedAt: number;
  emailConfirmedAt: number | null;
  assignedCounselorId: string | null;
  /** Set on a former case member, whose chat and medications stay readable. */
  caseEndedAt: number | null;
  deletionRequestedAt: number | null;
  /** Given on accepting the community rules. */
  alias: string | null;
  blockedAliases: string[];
  barred: boolean;
};

export const hasOrHadCase = (profile: Pick<Profile, 'role' | 'caseEndedAt'>) =>
  profile.role === 'case_member' || profile.caseEndedAt !== null;

const consent = () => boolean().required().oneOf([true], problem('consent'));

export const nameSchema = object({ displayName: requiredText(limits.name) });

export const registrationSchema = nameSchema.shape({
  language: string().required().oneOf(languages),
  acceptsDisclaimer: consent(),
  acceptsPrivacy: consent()
});
export type Registration = InferType<typeof registrationSchema>;

export const emailSchema = object({ email: emailField() });
export const passwordSchema = object({ password: passwordField() });
export const signInSchema = emailSchema.concat(passwordSchema);
export type Credentials = InferType<typeof signInSchema>;

export const signUpSchema = registrationSchema.shape({ email: emailField(), password: newPasswordField() });

export const passwordChangeSchema = object({ password: passwordField(), newPassword: newPasswordField() });

export const codeRules = { digits: 6, lifetime: 10 * MINUTE, tries: 5 };

export const codeSchema = object({
  code: string()
    .transform((text) => digitsOf(String(text)))
    .required(problem('code'))
    .length(codeRules.digits, problem('code'))
});

export const passwordResetSchema = codeSchema.shape({ email: emailField(), newPassword: newPasswordField() });
export type PasswordReset = InferType<typeof passwordResetSchema>;

export const DELETION_PERIOD = 30 * DAY;

/** `deletionRequests/{uid}`. */
export type DeletionRequest = Pick<Profile, 'id' | 'displayName' | 'email' | 'language'> & {
  dueAt: number;
  /** How far the erasing has got, from 0 to 1. */
  progress: number;
};
