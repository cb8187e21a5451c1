import { create } from "zustand";

/** The latest Clock Out since the app opened, which can still be undone: its `shift` as saved, and `undo`. */
export const useLastClockOut = create(() => ({ shift: null, undo: null }));
