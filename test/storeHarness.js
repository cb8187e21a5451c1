/**
 * Runs the real store on stand-ins for the device. Import this before anything from src, so that its
 * mocks are in place:
 *
 *   beforeEach(() => openStore());
 *   answerWith("yes");
 */
import AsyncStorage from "@react-native-async-storage/async-storage";

import { deviceRegion } from "../src/device/region";
import { openRepository } from "../src/storage/sql/database";
import { createSqlRepository } from "../src/storage/sql/sqlRepository";
import { TABLES } from "../src/storage/sql/tables";
import { appState, useAppStore } from "../src/store/appStore";
import { acceptDisclaimer, openApp, tick } from "../src/store/session";
import { instantsAt } from "../src/utils/zones";
import { resetFiles } from "./memoryFiles";
import { createMemoryRepository } from "./memoryRepository";
import { resetReminders } from "./remindersStandIn";
import { openSqlJsDatabase } from "./sqlJsDatabase";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("../src/device/ids", () => {
  let count = 0;
  return { newId: () => `00000000-0000-4000-8000-${String((count += 1)).padStart(12, "0")}` };
});
jest.mock("../src/device/region", () => ({ deviceRegion: jest.fn() }));
jest.mock("../src/device/reminders", () => require("./remindersStandIn"));
jest.mock("../src/storage/sql/database", () => ({ openRepository: jest.fn() }));

export const ZONE = "America/New_York";

const REGION = {
  locale: "en-US",
  currency: "USD",
  weekStart: 1,
  timezone: ZONE,
  uses24hourClock: true,
  dayFirst: false,
};

/** The instant when the zone's clock reads "2026-06-17 12:00". */
export function at(reading, timezone = ZONE) {
  const [date, time] = reading.split(" ");
  return instantsAt({ date, time }, timezone)[0];
}

/** Stops `Date.now` at an instant, or at a reading for `at`. Timers stay real. */
export function setNow(when) {
  const instant = typeof when === "string" ? at(when) : when;
  Date.now = () => instant;
  tick();
}

/** Every question put to the user since `openStore`, oldest first. */
export const asked = [];

let script = [];
let answerer = null;

/**
 * Lines up answers to the next questions. Each is a choice's key ("yes" for a confirmation), `{ choice,
 * value }`, or null to cancel. A question that has no answer lined up fails the action that asked it.
 */
export function answerWith(...answers) {
  script.push(...answers);
}

/** Has `answer(question)` decide every question, in place of a script. */
export function answerEach(answer) {
  answerer = answer;
}

function replyTo(question) {
  const answer = answerer ? answerer(question) : script.shift();
  if (answer === null) return null;
  if (answer === undefined) throw new Error(`Unexpected question: ${question.title} ${question.message}`);
  const reply = typeof answer === "string" ? { choice: answer, value: question.input?.initial } : answer;
  if (question.choices.some(({ key }) => key === reply.choice)) return reply;
  throw new Error(`"${question.title}" has no choice "${reply.choice}".`);
}

useAppStore.subscribe(({ question }, previous) => {
  if (!question || question === previous.question) return;
  asked.push(question);
  question.answer(replyTo(question));
});

afterEach(() => {
  if (script.length > 0) throw new Error(`Never asked for: ${JSON.stringify(script.splice(0))}`);
});

/** Kills the app and opens it again. The database, flags, files and reminders stay. */
export async function relaunch() {
  useAppStore.setState({ ...useAppStore.getInitialState(), now: Date.now() }, true);
  await openApp();
}

/**
 * A fresh install, past its first run. `storage` is "sql" or "memory", and `bytes` a database file to
 * start from. `reminders` goes to `resetReminders`. Resolves to the sql.js database, if there is one.
 */
export async function openStore(options = {}) {
  const { storage = "sql", bytes, now = "2026-06-17 12:00", region, reminders } = options;
  asked.length = 0;
  script = [];
  answerer = null;
  resetFiles();
  resetReminders(reminders);
  await AsyncStorage.clear();
  deviceRegion.mockReturnValue({ ...REGION, ...region });
  setNow(now);

  const database = storage === "sql" ? await openSqlJsDatabase(bytes) : null;
  const memory = createMemoryRepository();
  openRepository.mockImplementation(async () => (database ? createSqlRepository(database) : memory));
  await relaunch();
  if (appState().failure) throw new Error(appState().failure.message);
  await acceptDisclaimer();
  return database;
}

/** Every record of every table, by id. */
export async function allRecords(repository = appState().repository) {
  const read = async (name) => [name, await repository.list(name, { orderBy: "id" })];
  return Object.fromEntries(await Promise.all(Object.keys(TABLES).map(read)));
}

export const storedFlagKeys = () => AsyncStorage.getAllKeys();
