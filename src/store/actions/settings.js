import { validateSettings } from "../../records/settings";
import { currencyDigits } from "../../utils/money";
import { listInWords } from "../../utils/numbers";
import { faceValueExample } from "../../words/planWords";
import { appState } from "../appStore";
import { ask } from "../questions";
import { assertValid } from "../records";
import { syncReminder } from "../reminder";
import { carryOut } from "./carryOut";

/** `details` are the rest of a change of `kind: "settings"`, such as its first day. */
export async function changeSettings(set, details) {
  assertValid(validateSettings({ ...appState().settings, ...set }));
  return carryOut({ kind: "settings", set, ...details });
}

export async function setReminderHours(reminderHours) {
  await changeSettings({ reminderHours });
  await syncReminder();
}

function askToRelabel(jobs, currency) {
  const roundsAnew = jobs.some((job) => currencyDigits(job.currency) !== currencyDigits(currency));
  return ask({
    title: `Use ${currency} for existing jobs too?`,
    message: [
      `This would relabel ${listInWords(jobs.map(({ name }) => name))}.`,
      faceValueExample(jobs[0].currency, currency),
      ...(roundsAnew
        ? [`Estimates, closed ones too, will be rounded to the smallest unit of ${currency}.`]
        : []),
    ].join(" "),
    choices: [
      { key: "relabel", label: "Relabel existing jobs" },
      { key: "new", label: "New jobs only", variant: "outline" },
    ],
  });
}

export async function setCurrency(currency) {
  const others = appState().jobs.filter((job) => job.currency !== currency);
  const reply = others.length > 0 ? await askToRelabel(others, currency) : { choice: "new" };
  return Boolean(reply) && changeSettings({ currency }, { relabels: reply.choice === "relabel" });
}
