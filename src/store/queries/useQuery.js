import { useEffect, useState } from "react";

import { useAppStore } from "../appStore";

/**
 * The result of `load(...args)`, read again after every change to the records. `data` is undefined
 * until the first read, and is the previous result (with `isStale`) while new `args` load.
 */
export function useQuery(load, ...args) {
  const revision = useAppStore((state) => state.revision);
  const key = JSON.stringify(args);
  const [result, setResult] = useState({});

  useEffect(() => {
    let isLatest = true;
    load(...JSON.parse(key)).then(
      (data) => isLatest && setResult({ key, data }),
      (error) => isLatest && setResult({ error }),
    );
    return () => {
      isLatest = false;
    };
  }, [load, key, revision]);

  if (result.error) throw result.error;
  return { data: result.data, isStale: result.key !== key };
}
