import * as z from "zod";
import type { EndpointTable } from "../api/endpoint";
import { done, email, optionalNumber, typedText } from "../api/fields";
import { notificationType } from "../feed/api";
import { LIMITS } from "../limits";
import { personName } from "./names";
import { rolesSchema } from "./roles";

export const GENDERS = ["men", "women", "other"] as const;
export const gender = z.enum(GENDERS, "Choose men, women or other.");
export type Gender = z.output<typeof gender>;

export const GENDER_LABELS: Record<Gender, string> = { men: "Men", women: "Women", other: "Other" };

// Keyboards differ in how they spell an accent, so a password is compared in one form.
const password = z
  .string("Enter your password.")
  .min(1, "Enter your password.")
  .max(LIMITS.passwordMaxLength, `A password has at most ${LIMITS.passwordMaxLength} characters.`)
  .overwrite((text) => text.normalize("NFKC"));

const TOO_SHORT = `A password has at least ${LIMITS.passwordMinLength} characters.`;
const newPassword = z.string(TOO_SHORT).min(LIMITS.passwordMinLength, TOO_SHORT).pipe(password);

const secret = z.string().min(1).max(200);

const retryKey = z
  .string()
  .min(20, "A retry key has at least 20 random characters.")
  .max(200)
  .optional()
  .describe(
    "A secret that the client makes. With it, a call whose reply was lost can be repeated or corrected.",
  );

const session = z.object({
  userId: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
  roles: rolesSchema,
  hasProfile: z.boolean(),
});
export type Session = z.output<typeof session>;

/** How anyone appears to the other members of a league. */
export const person = z.object({
  userId: z.string(),
  displayName: z.string(),
  photoUrl: z.string().nullable(),
});
export type Person = z.output<typeof person>;

const notifyPrefs = z.partialRecord(notificationType, z.boolean());

const profile = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  gender,
  birthYear: z.number().nullable(),
  defaultJersey: z.number().nullable(),
  photoUrl: z.string().nullable(),
  pushToken: z.string().nullable(),
  notifyPrefs,
  createdAt: z.string(),
});
export type Profile = z.output<typeof profile>;

export const accountEndpoints = {
  signUp: {
    method: "POST",
    path: "/auth/signup",
    summary: "Create an account and sign in",
    topics: [],
    open: true,
    body: z.object({ email, password: newPassword, retryKey }),
    reply: session,
  },
  signIn: {
    method: "POST",
    path: "/auth/signin",
    summary: "Sign in",
    topics: [],
    open: true,
    body: z.object({ email, password }),
    reply: session,
  },
  refresh: {
    method: "POST",
    path: "/auth/refresh",
    summary: "Get a new access token with the user's present roles; safe to repeat",
    topics: [],
    open: true,
    body: z.object({ refreshToken: secret }),
    reply: session,
  },
  signOut: {
    method: "POST",
    path: "/auth/signout",
    summary: "End one sign-in",
    topics: [],
    open: true,
    body: z.object({ refreshToken: secret }),
    reply: done,
  },
  resetPassword: {
    method: "POST",
    path: "/auth/reset-password",
    summary: "Set a password with the operator's single-use link, ending every other sign-in",
    topics: [],
    open: true,
    body: z.object({ token: secret, password: newPassword, retryKey }),
    reply: session,
  },
  changePassword: {
    method: "PUT",
    path: "/account/password",
    summary: "Change the password, ending every other sign-in; safe to repeat",
    topics: [],
    body: z.object({ currentPassword: password, newPassword }),
    reply: done,
  },
  changeEmail: {
    method: "PUT",
    path: "/account/email",
    summary: "Change the address that signs in and receives invites",
    topics: ["profile", "invites"],
    body: z.object({ email, password }),
    reply: done,
  },
  eraseAccount: {
    method: "DELETE",
    path: "/account",
    summary: "Delete the account; its stats stay under the name Former player",
    topics: [],
    body: z.object({ password }),
    reply: done,
  },
  profile: {
    method: "GET",
    path: "/profile",
    summary: "The user's own profile",
    topics: ["profile"],
    reply: profile,
  },
  saveProfile: {
    method: "PUT",
    path: "/profile",
    summary: "Save the profile",
    topics: ["profile", "roster"],
    body: z.object({
      displayName: personName("your name"),
      gender,
      birthYear: optionalNumber("A birth year", 1900, new Date().getUTCFullYear()),
      defaultJersey: optionalNumber("A jersey", 0, 99),
    }),
    reply: profile,
  },
  saveNotifySettings: {
    method: "PATCH",
    path: "/profile/notifications",
    summary: "Switch types of notification on or off, or store the push token",
    topics: ["profile"],
    body: z.object({
      notifyPrefs: notifyPrefs.optional(),
      pushToken: typedText("a push token", 500).nullable().optional(),
    }),
    reply: profile,
  },
  savePhoto: {
    method: "PUT",
    path: "/profile/photo",
    summary: "Upload a photo as the one file of a multipart form; it is resized and loses its metadata",
    topics: ["profile", "roster"],
    reply: profile,
  },
  removePhoto: {
    method: "DELETE",
    path: "/profile/photo",
    summary: "Remove the photo",
    topics: ["profile", "roster"],
    reply: profile,
  },
} satisfies EndpointTable;
