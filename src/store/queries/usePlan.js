import { useCallback, useDeferredValue, useMemo, useState } from "react";
import { useShallow } from "zustand/react/shallow";

import { figureAhead } from "../../pay/plan/effects";
import { firstDaysOf, needsOf, planChange } from "../../pay/plan/planChange";
import { weekStartOffer } from "../../pay/plan/weekStart";
import { useAppStore } from "../appStore";
import { answered, askedIn, currentTerms, loadNeeds, probeNeeds, termsOf, unasked, withDates } from "./plans";
import { prefetch, useQuery } from "./useQuery";

const NOTHING = { reach: [] };
const NOTHING_READ = { stored: {}, ledgers: [] };
const MOST_SHIFTS_AT_ONCE = 200;

export const usePlanTerms = () => {
  const held = useAppStore(
    useShallow(({ jobs, rules, settings, draft, now }) => ({ jobs, rules, settings, draft, now })),
  );
  return useMemo(() => termsOf(held, held.now), [held]);
};

const isSomething = (needs) => needs.reach?.length !== 0 || Boolean(needs.ids);

/** What is read depends on dates alone, so typing an amount reads nothing anew. Null while it loads. */
function useNeeds(needs) {
  const { data, isStale } = useQuery(isSomething(needs) ? loadNeeds : null, needs);
  if (!isSomething(needs)) return NOTHING_READ;
  return isStale ? null : data;
}

const isLong = (read) => read?.ledgers.some(({ shifts }) => shifts.length > MOST_SHIFTS_AT_ONCE);

/** `figure(input, read)`, or null without both. Over years of records, the keystroke is drawn first. */
function useFigured(figure, input, read) {
  const wanted = useMemo(() => input && read && { input, read }, [input, read]);
  const behind = useDeferredValue(isLong(read) ? wanted : null);
  const due = wanted && isLong(read) ? behind : wanted;
  return useMemo(() => due && figure(due.input, due.read), [figure, due]);
}

/** The offers, with those that matter to the recent (or else all) records marked as asked; null while they load. */
function useProbe(change, offers, terms, isRecent) {
  const read = useNeeds(offers ? probeNeeds(change, unasked(offers), isRecent) : NOTHING);
  const probe = useCallback((open, { ledgers }) => askedIn(open, terms, ledgers), [terms]);
  return useFigured(probe, offers, read);
}

/** Reads ahead what the preview of a change like this one usually needs. */
export async function prefetchPlan(change) {
  const terms = currentTerms();
  const offers = firstDaysOf(change, terms);
  const from = Object.fromEntries(Object.entries(offers).map(([term, { usual }]) => [term, usual]));
  const isFromTheStart = Object.values(from).some((date) => !date);
  const reads = [
    probeNeeds(change, unasked(offers), true),
    isFromTheStart ? NOTHING : needsOf({ ...change, from }, terms),
  ];
  for (const needs of reads.filter(isSomething))
    (await prefetch(loadNeeds, needs))?.ledgers.forEach(figureAhead);
}

function previewIds() {
  let count = 0;
  return () => `preview ${(count += 1)}`;
}

function withChoices(change, { from, weekStart }, terms) {
  const offered = weekStartOffer(change, terms);
  return {
    ...change,
    from: { ...change.from, ...from },
    ...(offered !== null && { weekStart: weekStart ?? offered }),
  };
}

/** Null until the records that it needs are read. `dates` has `{ from, isAsked, … }` for each dated term. */
function usePlanned(change, terms) {
  const offers = useMemo(() => change && firstDaysOf(change, terms), [change, terms]);
  const probed = useProbe(change, useProbe(change, offers, terms, true), terms, false);
  const dates = useMemo(() => probed && answered(probed, change.from), [probed, change]);
  const dated = useMemo(() => dates && withDates(change, dates), [change, dates]);
  const read = useNeeds(dated ? needsOf(dated, terms) : NOTHING);
  const plan = useCallback(
    (wanted, records) => planChange(wanted, { ...terms, ...records, newId: previewIds() }),
    [terms],
  );
  return { dates, plan: useFigured(plan, dated, read) };
}

/**
 * Follows a form's change (null while it has none) with its `plan`, and holds the answers to its
 * questions. The returned `change` has those answers in it, and is the one to carry out.
 */
export function usePlan(wanted) {
  const terms = usePlanTerms();
  const [choices, setChoices] = useState({});
  // A caller may build its change anew at each render.
  const text = JSON.stringify(wanted ? withChoices(wanted, choices, terms) : null);
  const planned = usePlanned(
    useMemo(() => JSON.parse(text), [text]),
    terms,
  );

  return {
    ...planned,
    change: wanted ? withChoices(wanted, choices, terms) : null,
    /** Puts the answers into a change that is newer than the one previewed. */
    complete: (change) => withChoices(change, choices, terms),
    isChanged: Object.keys(choices).length > 0,
    chooseFrom: (term, from) => setChoices((last) => ({ ...last, from: { ...last.from, [term]: from } })),
    chooseWeekStart: (weekStart) => setChoices((last) => ({ ...last, weekStart })),
  };
}
