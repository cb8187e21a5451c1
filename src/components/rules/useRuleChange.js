import { useState } from "react";

import { carryOut } from "../../store/actions/carryOut";
import { loadDates } from "../../store/queries/plans";
import { ruleName } from "../../words/ruleWords";
import ChangeSheet from "../forms/ChangeSheet";
import { offerUndo } from "../ui/toasts";
import { useAction } from "../ui/useAction";

const removeVersion = (rule) => ({ remove: [rule], only: true });

const KINDS = {
  on: { action: "Switch on", done: "switched on", edit: (rule) => ({ put: [{ ...rule, enabled: true }] }) },
  off: {
    action: "Switch off",
    done: "switched off",
    edit: (rule) => ({ put: [{ ...rule, enabled: false }] }),
  },
  delete: { action: "Delete", done: "deleted", edit: (rule) => ({ remove: [rule] }) },
  deleteVersion: {
    done: "removed from those dates",
    edit: removeVersion,
  },
  takeBack: { done: "is as it was before that change", edit: removeVersion },
};

/**
 * Switching a rule and deleting it. `begin(kind, rule)` does it at once if no pay depends on its first day,
 * and otherwise opens the `sheet` that asks for that day.
 */
export function useRuleChange(job, onDone) {
  const run = useAction();
  const [asked, setAsked] = useState(null);

  const finish = async ({ kind, rule }, undo) => {
    if (undo) await onDone?.();
    offerUndo(`“${ruleName(rule)}” ${KINDS[kind].done}`, undo);
  };
  const begin = (kind, rule) =>
    run(async () => {
      const seen = { rules: [rule], jobs: [{ id: job.id, currency: job.currency }] };
      const change = { kind: "rules", jobId: job.id, seen, ...KINDS[kind].edit(rule) };
      const dates = await loadDates(change);
      if (dates.rules?.isAsked) setAsked({ kind, rule, change });
      else await finish({ kind, rule }, await carryOut(change));
    });

  const sheet = asked && (
    <ChangeSheet
      title={`${KINDS[asked.kind].action} “${ruleName(asked.rule)}”`}
      action={KINDS[asked.kind].action}
      danger={asked.kind === "delete"}
      change={asked.change}
      term="rules"
      onDone={(undo) => finish(asked, undo)}
      onClose={() => setAsked(null)}
    />
  );
  return { sheet, begin };
}
