// After a refused save, the page scrolls to its topmost field with an error.

import { createContext, useContext, useEffect, useRef } from "react";

import { space } from "../../constants/tokens";

// Long enough for the errors to be drawn, and for a folded section that holds one to open.
const SETTLE_MS = 100;

/** Each field that shows an error: its box's ref, and its page's refs. */
const faultyFields = new Map();

/** `{ scroller, content }`: the refs of the page around a field. */
export const PageRefsContext = createContext(null);

/** Returns the ref for a field's box. */
export function useErrorScroll(hasError) {
  const page = useContext(PageRefsContext);
  const box = useRef(null);
  useEffect(() => {
    if (!hasError || !page) return;
    faultyFields.set(box, page);
    return () => faultyFields.delete(box);
  }, [hasError, page]);
  return box;
}

export function scrollToFirstError() {
  setTimeout(() => {
    const topmost = new Map();
    faultyFields.forEach(({ scroller, content }, box) =>
      box.current.measureLayout(content.current, (_, top) => {
        if (top >= topmost.get(scroller)) return;
        topmost.set(scroller, top);
        scroller.current?.scrollTo({ y: Math.max(0, top - space.xxl) });
      }),
    );
  }, SETTLE_MS);
}
