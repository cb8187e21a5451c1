// Reads what a change needs, and plans it. Nothing here asks or writes.

import { newId } from "../../device/ids";
import { TABLES_WITH_AMOUNTS } from "../../pay/plan/currencyChanges";
import { firstDaysOf, mattersTo, needsOf, planChange, reachOfRules } from "../../pay/plan/planChange";
import { datesIn } from "../../pay/plan/recordChanges";
import { addDays, daysBetween, earlier, later } from "../../utils/calendar";
import { appState, jobById, todayFor } from "../appStore";
import { repository } from "../records";
import { loadEdgeDate, loadLedgerAround } from "./ledgers";

const IDS_PER_READ = 500;
const RECENT_DAYS = 31;
// Dates this far apart share no period, whatever the rules, so the years between them are not read.
const APART_DAYS = 300;

/** The terms that a plan starts from. The job being set up counts as one of the jobs. */
export function termsOf({ jobs, rules, settings, draft }, now) {
  if (!draft || jobs.some(({ id }) => id === draft.job.id)) return { jobs, rules, settings, now };
  return {
    jobs: [...jobs, draft.job],
    rules: [...rules, ...draft.rules],
    settings,
    now,
    draftId: draft.job.id,
  };
}

export const currentTerms = () => termsOf(appState(), Date.now());

async function loadByIds(table, ids) {
  const reads = [];
  for (let index = 0; index < ids.length; index += IDS_PER_READ) {
    reads.push(repository().list(table, { where: { id: ids.slice(index, index + IDS_PER_READ) } }));
  }
  return (await Promise.all(reads)).flat();
}

async function loadStored({ ids = {}, everyRowOf = [], periodIds = [] }) {
  const stored = {};
  for (const [table, own] of Object.entries(ids)) stored[table] = await loadByIds(table, own);
  if (everyRowOf.length > 0) {
    for (const table of TABLES_WITH_AMOUNTS)
      stored[table] = await repository().list(table, { where: { jobId: everyRowOf } });
    return stored;
  }
  const linked = [...periodIds, ...(stored.paystubs ?? []).flatMap(({ periodId }) => periodId ?? [])];
  return { ...stored, periods: [...(stored.periods ?? []), ...(await loadByIds("periods", linked))] };
}

/** From the job's first record or stored period to its last, with today between them. */
async function loadSpan(job) {
  const storedEdge = async (descending) => {
    const query = { where: { jobId: job.id }, orderBy: "start", descending, limit: 1 };
    return (await repository().list("periods", query))[0]?.[descending ? "end" : "start"];
  };
  const edges = [
    loadEdgeDate(job.id),
    loadEdgeDate(job.id, { latest: true }),
    storedEdge(false),
    storedEdge(true),
  ];
  const dates = [...(await Promise.all(edges)).filter(Boolean), todayFor(job)];
  return { start: dates.reduce(earlier), end: dates.reduce(later) };
}

/** The ledger from a date on: from the first record if that is null, or from the last few weeks of work. */
async function loadReach({ jobId, from, isRecent }, rules) {
  const job = jobById(jobId);
  if (!job) return null;
  const span = await loadSpan(job);
  const lastWorked = isRecent && (await loadEdgeDate(jobId, { latest: true, to: todayFor(job) }));
  const start = later((lastWorked ? addDays(lastWorked, -RECENT_DAYS) : from) ?? span.start, span.start);
  const ledger = await loadLedgerAround(jobId, earlier(start, span.end), span.end, rules);
  return ledger && { ...ledger, span };
}

function runsOf(dates) {
  const runs = [];
  for (const date of [...dates].sort()) {
    if (runs.length > 0 && daysBetween(runs.at(-1).to, date) < APART_DAYS) runs.at(-1).to = date;
    else runs.push({ from: date, to: date });
  }
  return runs;
}

function loadAround(dateSets, rules) {
  const jobIds = new Set(dateSets.flatMap(Object.keys));
  return [...jobIds].flatMap((jobId) =>
    runsOf(dateSets.flatMap((dates) => dates[jobId] ?? [])).map(({ from, to }) =>
      loadLedgerAround(jobId, from, to, rules),
    ),
  );
}

/** The `stored` rows and the `ledgers` that `needsOf` names. */
export async function loadNeeds(needs) {
  const { reach, dates, rules } = needs;
  const stored = await loadStored(needs);
  const ledgers = reach
    ? reach.map((each) => loadReach(each, rules))
    : loadAround([dates, datesIn(stored)], rules);
  return { stored, ledgers: (await Promise.all(ledgers)).filter(Boolean) };
}

/** What to read to tell whether the `open` terms' first days matter. Recent weeks usually settle it. */
export function probeNeeds(change, open, isRecent) {
  const jobIds = new Set(open.flatMap((offer) => offer.jobIds));
  return {
    reach: [...jobIds].map((jobId) => ({ jobId, from: null, isRecent })),
    rules: reachOfRules(jobIds.size > 0 && change.kind === "rules" ? (change.put ?? []) : []),
  };
}

export const unasked = (offers) => Object.values(offers).filter(({ isAsked }) => !isAsked);

const mapOffers = (offers, take) =>
  Object.fromEntries(
    Object.entries(offers).map(([term, offer]) => [term, { ...offer, ...take(offer, term) }]),
  );

export const askedIn = (offers, terms, ledgers) =>
  mapOffers(offers, (offer) => ({ isAsked: offer.isAsked || mattersTo(offer, terms, ledgers) }));

/** Each offer with its `from`: the date chosen, or the usual one if it is asked for. Otherwise it has none. */
export const answered = (offers, chosen = {}) =>
  mapOffers(offers, ({ isAsked, usual }, term) => ({
    from: chosen[term] === undefined && isAsked ? usual : chosen[term],
  }));

export const withDates = (change, dates) => ({
  ...change,
  from: Object.fromEntries(Object.entries(dates).map(([term, { from }]) => [term, from])),
});

/** For each dated term of a change, `{ from, isAsked }`: its first day, and whether that is a choice. */
export async function loadDates(change) {
  const terms = currentTerms();
  let offers = mapOffers(firstDaysOf(change, terms), ({ isAsked }, term) => ({
    isAsked: isAsked || change.from?.[term] !== undefined,
  }));
  for (const isRecent of [true, false]) {
    const { ledgers } = await loadNeeds(probeNeeds(change, unasked(offers), isRecent));
    offers = askedIn(offers, terms, ledgers);
  }
  return answered(offers, change.from);
}

export async function loadPlan(change) {
  const dated = withDates(change, await loadDates(change));
  const terms = currentTerms();
  return planChange(dated, { ...terms, ...(await loadNeeds(needsOf(dated, terms))), newId });
}
