import { newId } from "../../device/ids";
import { storeImage } from "../../device/stubImages";
import { middleOf } from "../../paystub/check/stubSide";
import { isSameStub } from "../../paystub/check/twins";
import { FIELD_NAMES } from "../../paystub/parse/reading";
import { MOST_LINES, PAYSTUB, validateStub, withBackPay } from "../../records/paystub";
import { isWithin } from "../../utils/calendar";
import { deleteStubQuestion, twinQuestion } from "../../words/stubWords";
import { jobById } from "../appStore";
import { withImageChanges } from "../images";
import { periodRowAt } from "../queries/ledgers";
import { assertValid, repository } from "../records";
import { carryOut } from "./carryOut";
import { updateWatched } from "./differences";

/** A stub that is not saved yet, holding what the reader found, if it was scanned. */
export const draftStub = (jobId, reading) =>
  PAYSTUB.blank({
    id: newId(),
    jobId,
    ...reading?.fields,
    lines: (reading?.lines ?? []).slice(0, MOST_LINES).map(({ confidence, ...line }) => line),
    workedOut: reading?.workedOut ?? [],
    rawText: reading?.rawText ?? "",
    confidence: reading?.confidence ?? {},
    createdAt: Date.now(),
  });

async function findTwin(stub) {
  const { jobId, periodId, grossMinor, rawText } = stub;
  const searches = [
    { jobId, periodId: null },
    periodId && { periodId },
    grossMinor !== null && { jobId, grossMinor },
    rawText && { jobId, rawText },
  ].filter(Boolean);
  const found = await Promise.all(searches.map((where) => repository().list("paystubs", { where })));
  return found.flat().find((other) => other.id !== stub.id && isSameStub(stub, other));
}

async function questionsAbout(old, stub, currency) {
  const twin = await findTwin(stub);
  const wasAccepted = twin && old?.periodId === stub.periodId && isSameStub(old, twin);
  return twin && !wasAccepted ? [twinQuestion(twin, currency)] : [];
}

/** What the comparison keeps on a stub is taken as stored. A stub can't repay its own period. */
function placed(edited, old, period) {
  const periodId = period?.id ?? null;
  const backPay = (old?.backPay ?? []).filter((part) => !period || !isWithin(middleOf(part), period));
  const followUp = old?.periodId === periodId ? old.followUp : null;
  return { ...withBackPay(edited, backPay), periodId, followUp, isWatched: periodId !== null };
}

const figuresOf = (stub) =>
  Object.fromEntries(["id", "lines", ...FIELD_NAMES].map((name) => [name, stub[name]]));

/**
 * Saves a stub in the period around `date`, or unlinked if that is null. `imageUri` is a fresh scan,
 * which is copied and stays the caller's. A form passes the stub as it was `opened`, and the `currency`
 * that it showed. Resolves to false if the user says no to a question.
 */
export async function saveStub(edited, { date, imageUri, opened, currency }) {
  const job = jobById(edited.jobId);
  const old = await repository().get("paystubs", edited.id);
  const period = date ? await periodRowAt(job, date) : null;
  const stub = placed(edited, old, period);
  assertValid(validateStub(stub, job.currency));

  const questions = await questionsAbout(old, stub, job.currency);
  const seen = {
    paystubs: opened ? [figuresOf(opened)] : [],
    jobs: [{ id: job.id, currency: currency ?? job.currency }],
  };
  const write = (imageName) => {
    const put = { periods: period ? [period] : [], paystubs: [{ ...stub, imageName }] };
    return carryOut({ kind: "records", put, questions, seen });
  };
  const saving = imageUri
    ? withImageChanges(async () => write(await storeImage(imageUri)))
    : write(stub.imageName);
  if (!(await saving)) return false;
  await updateWatched(job.id);
  return true;
}

export async function deleteStub({ id }) {
  const stub = await repository().get("paystubs", id);
  if (!stub) return true;
  const change = { kind: "records", remove: { paystubs: [stub] }, questions: [deleteStubQuestion(stub)] };
  return (await withImageChanges(() => carryOut(change))) !== false;
}
