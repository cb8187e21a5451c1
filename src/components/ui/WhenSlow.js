import { useEffect, useState } from "react";

const SLOW_MS = 150;

/** For what stands in during a read. Most reads end sooner, and it would only flash and hold them up. */
export default function WhenSlow({ children }) {
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SLOW_MS);
    return () => clearTimeout(timer);
  }, []);
  return isSlow ? children : null;
}
