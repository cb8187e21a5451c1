import { NavigationContext } from "@react-navigation/native";
import { keepPreviousData, notifyManager, useQuery as useCachedQuery } from "@tanstack/react-query";
import { useCallback, useContext, useSyncExternalStore } from "react";

import { loadInTurn, queryClient } from "./queryCache";

// By default each result waits for a timer of its own, which can cost a frame.
notifyManager.setScheduler(queueMicrotask);

const loaderIds = new Map();
const idOf = (load) => loaderIds.get(load) ?? loaderIds.set(load, loaderIds.size).get(load);

function optionsFor(load, args) {
  const key = JSON.stringify([idOf(load), args]);
  const queryFn = async () => ({ key, ...(await loadInTurn(() => load(...JSON.parse(key)[1]))) });
  return { queryKey: [key], queryFn };
}

/** Outside any screen, such as in a dialog, it is always true. */
function useIsShown() {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (notify) => {
      const stops = ["focus", "blur"].map((event) => navigation?.addListener(event, notify));
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/**
 * The result of `load(...args)`, read again after a write that could change it; on a hidden screen, once
 * that is shown. `load` must be declared outside the component, and `args` must survive JSON. `data` is
 * undefined until the first read, and is the previous result (with `isStale`) while new `args` load.
 * After a failed read it is undefined too, and `useFailedReads` offers the retry. A null `load` reads nothing.
 */
export function useQuery(load, ...args) {
  const options = optionsFor(load, load ? args : []);
  const { data: result, isError } = useCachedQuery(
    { ...options, enabled: load !== null, subscribed: useIsShown(), placeholderData: keepPreviousData },
    queryClient,
  );
  return {
    data: isError ? undefined : result?.data,
    isStale: isError || result?.key !== options.queryKey[0],
  };
}

/** Reads what a screen is about to want. Resolves to undefined on a failure, which that screen will report. */
export const prefetch = (load, ...args) =>
  queryClient.fetchQuery(optionsFor(load, args)).then(
    ({ data }) => data,
    () => undefined,
  );

const FAILED = { type: "active", predicate: ({ state }) => state.status === "error" };
const watchCache = (notify) => queryClient.getQueryCache().subscribe(notifyManager.batchCalls(notify));
const firstFailure = () => queryClient.getQueryCache().findAll(FAILED)[0]?.state.error ?? null;
const retry = () => queryClient.refetchQueries(FAILED);

/** `{ error, retry }`: the error of a read that the shown screen needs, or null. */
export const useFailedReads = () => ({ error: useSyncExternalStore(watchCache, firstFailure), retry });
