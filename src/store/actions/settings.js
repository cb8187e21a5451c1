import { hasWholeAmounts, relabelled } from "../../records/relabel";
import { validateSettings } from "../../records/settings";
import { currencyDigits, formatMoney, minorPerUnit } from "../../utils/money";
import { listInWords } from "../../utils/numbers";
import { appState } from "../appStore";
import { ask } from "../questions";
import { InputError, assertValid, commit } from "../records";
import { syncReminder } from "../reminder";
import { confirmRepricing } from "./repricing";

const TABLES_WITH_AMOUNTS = ["rules", "shifts", "bonuses", "periods", "paystubs"];

function validSettings(changes) {
  const settings = { ...appState().settings, ...changes };
  assertValid(validateSettings(settings));
  return settings;
}

/** Changes `weekStart` or `rounding`, either of which can reprice ended periods. */
export async function setPaySetting(changes) {
  const settings = validSettings(changes);
  if (!(await confirmRepricing(appState().jobs, (ledger) => ({ ...ledger, settings })))) return false;
  await commit((tx) => tx.put("settings", settings));
  return true;
}

export async function setReminderHours(reminderHours) {
  await commit((tx) => tx.put("settings", validSettings({ reminderHours })));
  await syncReminder();
}

async function relabelJob(tx, job, currency) {
  const rescale = (records) => {
    const rescaled = relabelled(records, job.currency, currency);
    if (hasWholeAmounts(rescaled)) return rescaled;
    const reason = `${job.name} has amounts with more decimals than ${currency}, and they won't be rounded.`;
    throw new InputError({
      currency: `${reason} Nothing was changed. You can still use ${currency} for new jobs.`,
    });
  };
  await tx.put("jobs", { ...rescale(job), currency });
  if (currencyDigits(currency) === currencyDigits(job.currency)) return;
  for (const table of TABLES_WITH_AMOUNTS) {
    await tx.putAll(table, rescale(await tx.list(table, { where: { jobId: job.id } })));
  }
}

function askToRelabel(jobs, currency) {
  const twenty = (code) => formatMoney(20 * minorPerUnit(code), code);
  const roundsAnew = jobs.some((job) => currencyDigits(job.currency) !== currencyDigits(currency));
  return ask({
    title: `Use ${currency} for existing jobs too?`,
    message:
      `Relabelling ${listInWords(jobs.map(({ name }) => name))} keeps every face value: ${twenty(jobs[0].currency)} ` +
      `becomes ${twenty(currency)}. Nothing is converted.` +
      (roundsAnew ? ` Estimates, closed ones too, will be rounded to the smallest unit of ${currency}.` : ""),
    choices: [
      { key: "relabel", label: "Relabel existing jobs" },
      { key: "new", label: "New jobs only", variant: "outline" },
    ],
  });
}

export async function setCurrency(currency) {
  const settings = validSettings({ currency });
  const others = appState().jobs.filter((job) => job.currency !== currency);
  const reply = others.length > 0 ? await askToRelabel(others, currency) : { choice: "new" };
  if (!reply) return false;
  await commit(async (tx) => {
    await tx.put("settings", settings);
    if (reply.choice === "relabel") for (const job of others) await relabelJob(tx, job, currency);
  });
  return true;
}
