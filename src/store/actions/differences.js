// What the user says about a difference. None of it changes any pay, so none of it needs a plan.

import { compareWithStubs, isOpen } from "../../paystub/check/comparison";
import { labelKey } from "../../paystub/check/labels";
import { middleOf } from "../../paystub/check/stubSide";
import { PAY_FIELDS, backPayIn, validateBackPay, withBackPay } from "../../records/paystub";
import { jobById, todayFor } from "../appStore";
import { loadWatchedPeriods } from "../queries/differences";
import { loadStatement } from "../queries/ledgers";
import { assertValid, commit } from "../records";
import { changeJob } from "./jobs";

const editStubs = (stubs, edit) =>
  commit(async (tx) => {
    const stored = await tx.list("paystubs", { where: { id: stubs.map(({ id }) => id) } });
    await tx.putAll("paystubs", stored.map(edit));
  });

/**
 * Watches the stubs of periods that have an open difference, and no others. The periods around `dates`
 * are looked at too, however long ago they were settled.
 */
export async function updateWatched(jobId, dates) {
  try {
    const statements = [
      ...(await loadWatchedPeriods(jobId)).map(({ statement }) => statement),
      ...(await Promise.all(dates.map((date) => loadStatement(jobId, date)))),
    ];
    const wrong = statements.flatMap((statement) => {
      const shouldWatch = isOpen(compareWithStubs(statement));
      return statement.stubs.filter(({ isWatched }) => isWatched !== shouldWatch);
    });
    const watch = new Map(wrong.map(({ id, isWatched }) => [id, !isWatched]));
    if (wrong.length > 0) await editStubs(wrong, (stub) => ({ ...stub, isWatched: watch.get(stub.id) }));
  } catch {
    // The user's change itself is saved, so this is no failure of theirs.
  }
}

/** Marks the difference of the period around a date as "asked", "explained" or "repaid", or as "open" again. */
export async function markDifference(jobId, date, state) {
  const statement = await loadStatement(jobId, date);
  const { gaps } = compareWithStubs(statement);
  const followUp = state === "open" ? null : { state, on: todayFor(statement.job), gaps };
  await editStubs(statement.stubs, (stub) => ({ ...stub, followUp, isWatched: isOpen({ state }) }));
}

/**
 * Ties `part` of a stub to the earlier period that it repays, in place of the tie `replaced`, if any.
 * With no `part`, that tie is only removed.
 */
export async function saveBackPay(stub, part, replaced) {
  if (part) assertValid(validateBackPay(part, jobById(stub.jobId).currency));
  const withPart = (stored) => {
    const kept = stored.backPay.filter(({ start }) => start !== replaced?.start);
    const next = withBackPay(stored, part ? [...kept, part] : kept);
    const tooLarge = PAY_FIELDS.filter((name) => backPayIn(next, name) > (next[name] ?? 0) + 0.001);
    assertValid({
      ...(kept.some(({ start }) => start === part?.start) && {
        start: "This paystub already repays that period.",
      }),
      ...Object.fromEntries(
        tooLarge.map((name) => [
          name === "grossMinor" ? "amountMinor" : name,
          "The paystub does not have this much.",
        ]),
      ),
    });
    return next;
  };
  await editStubs([stub], (stored) => ({ ...withPart(stored), isWatched: true }));
  await updateWatched(stub.jobId, [part, replaced].filter(Boolean).map(middleOf));
}

/** Remembers what a label means on this job's stubs. */
export const setLabelMeaning = (jobId, label, meaning) =>
  changeJob({ jobId, set: { stubLabels: { ...jobById(jobId).stubLabels, [labelKey(label)]: meaning } } });
