import { endpoints } from "@flag-league/domain";
import type { Router } from "../../platform/http/router";
import { userChanged } from "../../platform/live/publish";
import { changeEmail, signUp } from "./addresses";
import { changePassword, confirmPassword, resetPassword, signIn } from "./passwords";
import { changeProfile, profileChanged, profileOf } from "./profile";
import { endSession, renewSession } from "./sessions";

export function accountRoutes(router: Router): void {
  const { route, store, throttles } = router;

  route(endpoints.signUp, async ({ body, request }) => {
    await throttles.spend("signUpsPerAddress", request.ip);
    return renewSession(router, await signUp(store, body));
  });

  route(endpoints.signIn, async ({ body, request }) =>
    renewSession(router, await signIn(router, body, request.ip)),
  );

  route(endpoints.refresh, ({ body }) => renewSession(router, body.refreshToken));

  route(endpoints.signOut, ({ body }) => store.write((tx) => endSession(tx, body.refreshToken)));

  route(endpoints.resetPassword, async ({ body }) => renewSession(router, await resetPassword(store, body)));

  route(endpoints.changePassword, async ({ actor: { userId, sessionId }, body, request }) => {
    await confirmPassword(router, {
      userId,
      // After a lost reply, the new one is already theirs.
      passwords: [body.currentPassword, body.newPassword],
      address: request.ip,
      field: "currentPassword",
    });
    await changePassword(store, userId, body.newPassword, sessionId);
  });

  route(endpoints.changeEmail, async ({ actor: { userId }, body: { email, password }, request }) => {
    await confirmPassword(router, { userId, passwords: [password], address: request.ip, field: "password" });
    await store.write((tx) => changeEmail(tx, userId, email));
  });

  route(endpoints.profile, ({ actor }) => profileOf(store.db, actor.userId));

  route(endpoints.saveProfile, ({ actor, body }) =>
    store.write((tx) => {
      profileChanged(tx, actor);
      return changeProfile(tx.db, actor.userId, {
        birthYear: null,
        defaultJersey: null,
        ...body,
        hasProfile: 1,
      });
    }),
  );

  route(endpoints.saveNotifySettings, ({ actor, body }) =>
    store.write(async (tx) => {
      const { db } = tx;
      await tx.lock("user", actor.userId);
      userChanged(tx, actor.userId, "profile");
      const { notifyPrefs } = await profileOf(db, actor.userId);
      const merged = JSON.stringify({ ...notifyPrefs, ...body.notifyPrefs });
      return changeProfile(db, actor.userId, { notifyPrefs: merged, pushToken: body.pushToken });
    }),
  );
}
