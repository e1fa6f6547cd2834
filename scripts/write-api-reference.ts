import { writeFileSync } from "node:fs";
import { apiReference } from "../server/src/api-reference";

writeFileSync("docs/openapi.json", `${JSON.stringify(await apiReference(), null, 1)}\n`);
