// Settings: `{ kind: "settings", set, from: { options } }`. Each job's periods take the week start and
// rounding in force on their first day. With `revert`, their latest change is taken back first. With
// `relabels`, a new currency is given to every job too.

import { SETTINGS_OPTIONS } from "../../records/settings";
import { later } from "../../utils/calendar";
import { sinceOf, withOptionsFrom, withoutLatest } from "../history";
import { relabelNeeds, relabelWrites } from "./currencyChanges";
import { chosenDay, currentStart, earliestOf } from "./terms";

function partsOf({ set }) {
  const fields = (areOptions) =>
    Object.fromEntries(Object.entries(set).filter(([field]) => field in SETTINGS_OPTIONS === areOptions));
  const options = fields(true);
  return { options: Object.keys(options).length > 0 ? options : null, undated: fields(false) };
}

const firstDayOf = (change, { settings }) => chosenDay(change, "options", sinceOf(settings, "pastOptions"));

const jobsToRelabel = ({ set, relabels }, { jobs }) =>
  relabels ? jobs.filter(({ currency }) => currency !== set.currency) : [];

export const SETTINGS_CHANGES = {
  firstDays(change, terms) {
    const { options } = partsOf(change);
    if (!options || terms.jobs.length === 0) return {};
    if (change.revert) {
      const since = sinceOf(terms.settings, "pastOptions");
      return { options: { usual: since, date: since, isAsked: true, jobIds: [] } };
    }
    const active = terms.jobs.filter(({ archived }) => !archived);
    // The latest of the open periods' first days leaves every job's ended periods as they are.
    const usual = (active.length > 0 ? active : terms.jobs)
      .map((job) => currentStart(terms, job))
      .reduce(later);
    const probe = { kind: "settings", set: options, from: { options: null } };
    return { options: { usual, date: usual, jobIds: terms.jobs.map(({ id }) => id), probe } };
  },

  needs(change, terms) {
    const { reach, everyRowOf } = relabelNeeds(jobsToRelabel(change, terms), change.set.currency);
    const others = partsOf(change).options ? terms.jobs.filter(({ id }) => !everyRowOf.includes(id)) : [];
    const reverted = change.revert ? [sinceOf(terms.settings, "pastOptions")] : [];
    const from = earliestOf([firstDayOf(change, terms), ...reverted]);
    return { reach: [...reach, ...others.map(({ id }) => ({ jobId: id, from }))], everyRowOf };
  },

  plan(change, world) {
    const { options, undated } = partsOf(change);
    const kept = change.revert ? withoutLatest(world.settings, "pastOptions") : world.settings;
    const settings = { ...kept, ...undated };
    return [
      {
        put: {
          settings: [options ? withOptionsFrom(settings, options, firstDayOf(change, world)) : settings],
        },
      },
      ...jobsToRelabel(change, world).map((job) => relabelWrites(job, change.set.currency, world)),
    ];
  },
};
