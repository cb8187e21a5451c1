import { openDatabaseAsync } from "expo-sqlite";

import { createSqlRepository } from "./sqlRepository";

export const openRepository = async () => createSqlRepository(await openDatabaseAsync("hourtally.db"));
