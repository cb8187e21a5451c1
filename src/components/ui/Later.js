import { useAfterFrame } from "./afterFrame";

/** Draws its children after the frame that shows the rest, which suits whatever starts out of sight. */
export default function Later({ children }) {
  return useAfterFrame(true, false) ? children : null;
}
