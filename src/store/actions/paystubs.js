import { newId } from "../../device/ids";
import { deleteImage, storeImage } from "../../device/stubImages";
import { isClosed } from "../../pay/statements";
import { FIELD_NAMES } from "../../paystub/parse/reading";
import { DATE_FIELDS, isSameStub, validateStub } from "../../paystub/check/stubRules";
import { describeStub } from "../../words/stubWords";
import { isWithin } from "../../utils/calendar";
import { formatRange } from "../../utils/dates";
import { jobById } from "../appStore";
import { withImageChanges } from "../images";
import { loadSavedPeriods, periodRowAt } from "../queries/ledgers";
import { confirm } from "../questions";
import { assertValid, commit, repository } from "../records";

/** A stub that is not saved yet, holding what the reader found, if it was scanned. */
export const draftStub = (jobId, reading) => ({
  id: newId(),
  jobId,
  periodId: null,
  ...Object.fromEntries(FIELD_NAMES.map((name) => [name, reading?.fields[name] ?? null])),
  imageName: null,
  rawText: reading?.rawText ?? "",
  confidence: reading?.confidence ?? {},
  createdAt: Date.now(),
});

export const loadUnlinkedStubs = (jobId) =>
  repository().list("paystubs", { where: { jobId, periodId: null }, orderBy: "createdAt", descending: true });

const loadPeriodOf = async (stub) => stub?.periodId && repository().get("periods", stub.periodId);

const loadStoredPeriodAt = async (jobId, date) =>
  (await loadSavedPeriods(jobId, date, date)).find((period) => isWithin(date, period));

async function findTwin(stub) {
  const { jobId, periodId, grossMinor } = stub;
  const searches = [
    ...(periodId ? [{ periodId }] : []),
    ...DATE_FIELDS.filter((name) => stub[name]).map((name) => ({ jobId, grossMinor, [name]: stub[name] })),
  ];
  const found = await Promise.all(searches.map((where) => repository().list("paystubs", { where })));
  return found.flat().find((other) => other.id !== stub.id && isSameStub(stub, other));
}

async function confirmIfTwin(old, stub) {
  const twin = await findTwin(stub);
  const wasAccepted = twin && old?.periodId === stub.periodId && isSameStub(old, twin);
  if (!twin || wasAccepted) return true;
  const { title, figures } = describeStub(twin, jobById(stub.jobId).currency);
  return confirm({
    title: "Save the same paystub twice?",
    message: `This job already has one like it (${title}: ${figures}). Paystubs in one period are added up.`,
    action: "Save anyway",
  });
}

async function confirmIfClosed(old, stub, target) {
  if (old && ["periodId", ...FIELD_NAMES].every((name) => old[name] === stub[name])) return true;
  const closed = new Set([await loadPeriodOf(old), target].filter(isClosed).map(formatRange));
  if (closed.size === 0) return true;
  return confirm({
    title: "Change a closed period?",
    message: [...closed].map((range) => `${range} is closed. This changes its paystubs.`).join("\n\n"),
    action: "Change it",
  });
}

/**
 * Saves a stub in the period around `date`, or unlinked if that is null. `imageUri` is a fresh scan,
 * which is copied and stays the caller's. Resolves to false if the user says no to a question.
 */
export async function saveStub(edited, { date, imageUri }) {
  const job = jobById(edited.jobId);
  assertValid(validateStub(edited, job.currency));
  const old = await repository().get("paystubs", edited.id);
  const target = date && (await loadStoredPeriodAt(job.id, date));
  const stub = { ...edited, periodId: target?.id ?? null };
  if (!(await confirmIfTwin(old, stub)) || !(await confirmIfClosed(old, stub, target))) return false;

  await withImageChanges(async () => {
    const imageName = imageUri ? await storeImage(imageUri) : stub.imageName;
    const period = date && (await periodRowAt(job, date));
    await commit(async (tx) => {
      if (period) await tx.put("periods", period);
      await tx.put("paystubs", { ...stub, imageName, periodId: period?.id ?? null });
    });
  });
  return true;
}

export async function deleteStub(stub) {
  const period = await loadPeriodOf(stub);
  const message = [
    isClosed(period) && `It belongs to ${formatRange(period)}, which is closed.`,
    stub.imageName && "Its image goes with it.",
    "This can't be undone.",
  ]
    .filter(Boolean)
    .join(" ");
  const question = { title: "Delete this paystub?", message, action: "Delete paystub", danger: true };
  if (!(await confirm(question))) return false;

  await withImageChanges(async () => {
    await commit((tx) => tx.delete("paystubs", stub.id));
    if (stub.imageName) await deleteImage(stub.imageName);
  });
  return true;
}
