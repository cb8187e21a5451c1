import { AccessibilityInfo, Keyboard } from "react-native";
import Toast from "react-native-toast-message";

// As SQLite, the file system and the browser each say it. SQLite reports a browser's quota as an I/O error.
const STORAGE_FULL = /disk is full|disk I\/O error|SQLITE_FULL|no space|not enough space|ENOSPC|quota/i;

function show(message, options) {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({ type: "message", text1: message, position: "bottom", visibilityTime: 7000, ...options });
}

export function showError(error) {
  const isFull = STORAGE_FULL.test(`${error.name} ${error.message}`);
  const message = isFull
    ? "Storage is full, so nothing was saved. Free some space and try again."
    : error.message;
  // At the top, where the keyboard cannot cover it.
  show(message, { position: "top", props: { isError: true } });
}

/** Brief, and out of the way of the field that the page scrolls to. */
export function showRefusal(message = "Not saved. Check what is marked in red.") {
  Keyboard.dismiss();
  show(message, { visibilityTime: 3000, props: { isError: true } });
}

export const showDone = (message) => show(message, { visibilityTime: 3000 });

/** Says that something was deleted, with a way to `undo` it. A deletion that was called off passes false. */
export function offerUndo(message, undo) {
  if (!undo) return false;
  const onUndo = () => {
    Toast.hide();
    undo().catch(showError);
  };
  show(message, { props: { onUndo } });
  return true;
}

export const hideToast = () => Toast.hide();
