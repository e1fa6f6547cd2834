import type { Router } from "../../platform/http/router";

export function identityRoutes(_router: Router): void {}
