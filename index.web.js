import { claimRecords } from "./src/device/singleInstance";
import { openApp } from "./src/store/session";

// A browser takes a while to start SQLite's worker, so that goes first and the screens' code loads meanwhile.
claimRecords().then((isHeld) => {
  if (isHeld) openApp();
  setTimeout(() => require("expo").registerRootComponent(require("./App").default));
});
