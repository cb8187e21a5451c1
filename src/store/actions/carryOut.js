import { dequal } from "dequal";

import { rowsIn, rulesAfter, writesNothing } from "../../pay/plan/writes";
import { compareWithStubs, isOpen } from "../../paystub/check/comparison";
import { TABLE_NAMES } from "../../records";
import { planDialog, refusalMessage } from "../../words/planWords";
import { appState, useAppStore } from "../appStore";
import { whileBusy } from "../busy";
import { currentTerms, loadPlan } from "../queries/plans";
import { confirm } from "../questions";
import { commit } from "../records";

const LONG_WRITE_ROWS = 300;

/** Rises as a plan is written and again once it is shown, so that a plan can tell that another got in first. */
let writeCount = 0;

class Overtaken extends Error {}

/** The rules of a job that is not saved yet wait in the store. */
function writeToDraft(writes) {
  const { draftId } = currentTerms();
  const rules = [...rowsIn(writes.put, "rules"), ...rowsIn(writes.remove, "rules")];
  if (!rules.some(({ jobId }) => jobId === draftId) || rowsIn(writes.put, "jobs").length > 0) return false;
  const { draft } = appState();
  useAppStore.setState({ draft: { ...draft, rules: rulesAfter(draft.rules, writes, draftId) } });
  return true;
}

/** Home watches the stubs of periods with an open difference, which a change of pay can open or settle. */
async function watchDifferences(tx, effects) {
  const isWatched = new Map();
  for (const { after } of effects.filter((effect) => effect.after?.stubs.length > 0)) {
    const differs = isOpen(compareWithStubs(after));
    for (const stub of after.stubs) if (stub.isWatched !== differs) isWatched.set(stub.id, differs);
  }
  if (isWatched.size === 0) return;
  const stubs = await tx.list("paystubs", { where: { id: [...isWatched.keys()] } });
  await tx.putAll(
    "paystubs",
    stubs.map((stub) => ({ ...stub, isWatched: isWatched.get(stub.id) })),
  );
}

function write({ writes: { put, remove }, effects }, verify, plannedAt) {
  const run = () =>
    commit(async (tx) => {
      if (writeCount !== plannedAt) throw new Overtaken();
      await verify?.(tx, { put, remove });
      const withRows = (tables) => TABLE_NAMES.filter((name) => rowsIn(tables, name).length > 0);
      for (const name of withRows(put)) await tx.putAll(name, put[name]);
      for (const name of withRows(remove).reverse())
        await tx.deleteAll(
          name,
          remove[name].map(({ id }) => id),
        );
      await watchDifferences(tx, effects);
      writeCount += 1;
    });
  const isLong = Object.values(put).flat().length > LONG_WRITE_ROWS && !appState().busy;
  return isLong ? whileBusy("Saving…", run) : run();
}

function undoFor(plan, change) {
  const writtenAt = writeCount;
  // Rows added since would be left in the new currency, zone or names.
  const rewritesRows =
    change.kind !== "records" && (change.kind !== "rules" || rowsIn(plan.writes.put, "shifts").length > 0);
  return async () => {
    if (rewritesRows && writeCount !== writtenAt)
      throw new Error(refusalMessage({ kind: "stale" }, plan.undo));
    return (await carryOut({ ...plan.undo, verify: change.verify })) !== false;
  };
}

async function attempt(change, agreedTo) {
  const plannedAt = writeCount;
  const plan = await loadPlan(change);
  if (plan.refusal) throw new Error(refusalMessage(plan.refusal, change));

  const dialog = planDialog(plan, change.questions);
  if (dialog && !dequal(dialog, agreedTo) && !(await confirm(dialog))) return false;
  try {
    if (!writesNothing(plan.writes) && !writeToDraft(plan.writes)) {
      await write(plan, change.verify, plannedAt);
      writeCount += 1;
    }
  } catch (error) {
    if (error instanceof Overtaken) return attempt(change, dialog);
    throw error;
  }
  return undoFor(plan, change);
}

/**
 * The one way to change pay. Plans the change, asks its questions and the caller's own `questions` in one
 * dialog, and writes it in one transaction, at whose start `verify(tx, writes)` may still throw. Resolves to false
 * if the user says no, or else to a function that undoes it.
 */
export const carryOut = (change) => attempt(change, null);
