import { existsSync } from "node:fs";
import { endpoints } from "@flag-league/domain";
import { issueResetToken, RESET_LINK_HOURS } from "../features/account/passwords";
import { sqliteFileIn } from "../platform/database/sqlite";
import { openStore } from "../platform/database/store";
import type { Settings } from "../platform/settings";

export async function resetPassword(settings: Settings, typedEmail: string): Promise<void> {
  const { data: email, error } = endpoints.signIn.body.shape.email.safeParse(typedEmail);
  if (error) throw new Error(error.issues[0]?.message);
  if (!settings.databaseUrl && !existsSync(sqliteFileIn(settings.dataDir))) {
    throw new Error(`There is no database in ${settings.dataDir}. Set DATA_DIR as the server has it.`);
  }
  const store = await openStore(settings);
  try {
    const token = await store.write((tx) => issueResetToken(tx, email));
    console.log(`Give this link to ${email}. It works once, within ${RESET_LINK_HOURS} hours:`);
    console.log(`${settings.publicUrl}/reset-password?token=${token}`);
  } finally {
    await store.close();
  }
}
