import { endpoints } from "@flag-league/domain";
import type { Router } from "../../platform/http/router";
import { confirmPassword } from "../account/passwords";
import { eraseAccount } from "./erase-account";

export function erasureRoutes(router: Router): void {
  const { route, store } = router;

  route(endpoints.eraseAccount, async ({ actor: { userId }, body, request }) => {
    await confirmPassword(router, {
      userId,
      passwords: [body.password],
      address: request.ip,
      field: "password",
    });
    await store.write((tx) => eraseAccount(tx, userId));
  });
}
