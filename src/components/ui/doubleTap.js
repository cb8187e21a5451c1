// The second half of a double tap would land on whatever the first half brought up. It is known by
// where and when it falls, so a quick tap anywhere else still counts.

import { create } from "zustand";

export const DOUBLE_TAP_MS = 450;
export const DOUBLE_TAP_REACH = 22;

/** The last tap, `{ x, y, time }`, and whether a TapShield still covers its place. */
export const useLastTap = create(() => ({ tap: null, isShielded: false }));

export const lowerShield = () => useLastTap.setState({ isShielded: false });

/** Whether a press should act. Times are the touches' own, which hold however busy the app was between them. */
export function acceptTap(event, repeats = false) {
  const { pageX: x, pageY: y, timestamp, timeStamp } = event?.nativeEvent ?? {};
  // A key or a screen reader's action has no place.
  if (!x && !y) return true;

  const time = timestamp ?? timeStamp;
  const { tap } = useLastTap.getState();
  const isSecondHalf =
    tap && time - tap.time < DOUBLE_TAP_MS && Math.hypot(x - tap.x, y - tap.y) < DOUBLE_TAP_REACH;
  if (isSecondHalf) return false;
  useLastTap.setState({ tap: repeats ? null : { x, y, time }, isShielded: !repeats });
  return true;
}
