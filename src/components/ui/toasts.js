import { AccessibilityInfo, Keyboard } from "react-native";
import Toast from "react-native-toast-message";

import { messageOf } from "../../utils/errors";

const BRIEF_MS = 3000;
const LONG_MS = 8000;
// Each message starts the time again, and offers must not pile up over the screen.
const LONGEST_UNDO_MS = 20_000;

/** What can still be undone, `{ message, onUndo, offeredAt }`, oldest first. It stays on show under a later message. */
let undos = [];

export function hideToast() {
  undos = [];
  Toast.hide();
}

function show({ message, isError = false, isBrief = false, position = "bottom" } = {}) {
  undos = undos.filter(({ offeredAt }) => Date.now() - offeredAt < LONGEST_UNDO_MS);
  if (!message && undos.length === 0) return hideToast();
  Toast.show({
    type: "messages",
    position,
    visibilityTime: isBrief && undos.length === 0 ? BRIEF_MS : LONG_MS,
    props: { messages: message ? [...undos, { message, isError }] : undos },
    onHide: () => (undos = []),
  });
}

/** Takes down a message, and keeps what can be undone. */
export const clearMessage = () => show();

function say(toast) {
  AccessibilityInfo.announceForAccessibility(toast.message);
  show(toast);
}

/** At the top, where the keyboard cannot cover it. */
export const showError = (error) => say({ message: messageOf(error), isError: true, position: "top" });

/** Brief, and out of the way of the field that the page scrolls to. */
export function showRefusal(message = "Not saved. Check what is marked in red.") {
  Keyboard.dismiss();
  say({ message, isError: true, isBrief: true });
}

export const showDone = (message) => say({ message, isBrief: true });

/** Says what was done, with a way to `undo` it, beside any earlier offers. What was called off passes false. */
export function offerUndo(message, undo) {
  if (!undo) return false;
  const offer = {
    message,
    offeredAt: Date.now(),
    onUndo() {
      if (!undos.includes(offer)) return;
      undos = undos.filter((other) => other !== offer);
      clearMessage();
      undo().catch(showError);
    },
  };
  undos = [...undos, offer];
  AccessibilityInfo.announceForAccessibility(message);
  show();
  return true;
}
