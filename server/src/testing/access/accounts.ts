import { endpoints } from "@flag-league/domain";
import { ANYONE, body, MEMBERS, nothing, SIGNED_IN, world } from "./cast";

export const ACCOUNTS = [
  [endpoints.health, ANYONE, nothing],
  [endpoints.signUp, ANYONE, body({ email: "walk@example.com", password: "a long password" })],
  [endpoints.signIn, ANYONE, body({ email: "walk@example.com", password: "a long password" })],
  [endpoints.refresh, ANYONE, () => ({ body: world.owls.coach.session })],
  [endpoints.signOut, ANYONE, body({ refreshToken: "unknown" })],
  [endpoints.resetPassword, ANYONE, body({ token: "unknown", password: "a long password" })],
  [endpoints.changePassword, SIGNED_IN, body({ currentPassword: "wrong", newPassword: "a long password" })],
  [endpoints.changeEmail, SIGNED_IN, body({ email: "new@example.com", password: "wrong" })],
  [endpoints.eraseAccount, SIGNED_IN, body({ password: "wrong" })],
  [endpoints.profile, SIGNED_IN, nothing],
  [endpoints.saveProfile, SIGNED_IN, body({ displayName: "Walker", gender: "men", birthYear: 1987 })],
  [endpoints.saveNotifySettings, SIGNED_IN, body({ pushToken: "private-push-token" })],
  [{ method: "GET", path: "/photos/:id" }, MEMBERS, () => ({ params: { id: world.photoId } })],
  [endpoints.savePhoto, SIGNED_IN, nothing],
  [endpoints.removePhoto, SIGNED_IN, nothing],
  [{ method: "GET", path: "/live" }, SIGNED_IN, nothing],
];
