import { newId } from "../../device/ids";
import { storeImage } from "../../device/stubImages";
import { middleOf } from "../../paystub/check/stubSide";
import { isSameStub } from "../../paystub/check/twins";
import { followingLines } from "../../paystub/check/workedOut";
import { FIELD_NAMES } from "../../paystub/parse/reading";
import { MOST_LINES, PAYSTUB, validateStub, withBackPay } from "../../records/paystub";
import { deleteStubQuestion, lostBackPayQuestion, twinQuestion } from "../../words/stubWords";
import { jobById, rulesOf } from "../appStore";
import { withImageChanges } from "../images";
import { periodRowAt } from "../queries/ledgers";
import { assertValid, repository } from "../records";
import { carryOut } from "./carryOut";
import { updateWatched } from "./differences";

/** A stub that is not saved yet, holding what the reader found, if it was scanned. */
export function draftStub(jobId, reading) {
  const read = PAYSTUB.blank({
    id: newId(),
    jobId,
    ...reading?.fields,
    lines: (reading?.lines ?? []).slice(0, MOST_LINES).map(({ confidence, ...line }) => line),
    workedOut: reading?.workedOut ?? [],
    rawText: reading?.rawText ?? "",
    confidence: reading?.confidence ?? {},
    createdAt: Date.now(),
  });
  return followingLines(read, { job: jobById(jobId), rules: rulesOf(jobId) });
}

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
  const lost = (old?.backPay ?? []).filter((part) => !stub.backPay.includes(part));
  return [
    twin && !wasAccepted && twinQuestion(twin, currency),
    lost.length > 0 && lostBackPayQuestion(lost, currency),
  ].filter(Boolean);
}

/** A date in each period whose comparison counts this stub: its own, and those that it repays. */
async function datesCounting(stub) {
  const period = stub?.periodId && (await repository().get("periods", stub.periodId));
  return period ? [period, ...stub.backPay].map(middleOf) : [];
}

/** What the comparison keeps on a stub is taken as stored. A stub repays only periods before its own. */
function placed(edited, old, period) {
  const periodId = period?.id ?? null;
  const backPay = (old?.backPay ?? []).filter((part) => period && middleOf(part) < period.start);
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
  const datesBefore = await datesCounting(old);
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
  await updateWatched(job.id, datesBefore);
  return true;
}

export async function deleteStub({ id }) {
  const stub = await repository().get("paystubs", id);
  if (!stub) return true;
  const change = { kind: "records", remove: { paystubs: [stub] }, questions: [deleteStubQuestion(stub)] };
  const datesBefore = await datesCounting(stub);
  if (!(await withImageChanges(() => carryOut(change)))) return false;
  await updateWatched(stub.jobId, datesBefore);
  return true;
}
