import { openDatabaseAsync } from "expo-sqlite";

import { createSqlRepository } from "./sqlRepository";

export async function openRepository() {
  const db = await openDatabaseAsync("hourtally.db");
  return createSqlRepository(db);
}
