import { openApp } from "./src/store/session";

// A browser takes a while to start SQLite's worker, so that goes first and the screens' code loads meanwhile.
openApp();
setTimeout(() => require("expo").registerRootComponent(require("./App").default));
