import { isPlanned } from "../pay/planned";
import { formatDay, formatRange } from "../utils/dates";
import { plural } from "../utils/numbers";
import { shiftName } from "./shiftRows";

function seriesQuestion(later, variant, { title, lead }) {
  const worked = later.filter((shift) => !isPlanned(shift)).length;
  const sentences = [
    `${lead}, up to ${formatDay(later.at(-1).periodDate)}.`,
    worked > 0 && `${worked} of them ${worked === 1 ? "is" : "are"} recorded as worked.`,
  ];
  return {
    title,
    message: sentences.filter(Boolean).join(" "),
    choices: [
      { key: "one", label: "Only this one", variant },
      { key: "later", label: "This and later ones", variant },
    ],
  };
}

export const changeLaterQuestion = (later) =>
  seriesQuestion(later, "primary", {
    title: "Change later shifts too?",
    lead: `This shift repeats at the same times ${plural(later.length, "more time")}`,
  });

export const deleteLaterQuestion = (later) =>
  seriesQuestion(later, "danger", {
    title: "Delete later shifts too?",
    lead: `This shift was added with ${plural(later.length, "later one")}`,
  });

export const deletedMessage = (shifts, job) =>
  shifts.length === 1
    ? `Deleted ${shiftName(shifts[0], job)}`
    : `Deleted ${shifts.length} shifts from ${formatDay(shifts[0].periodDate)} on`;

export function addedMessage({ accepted, skipped }) {
  const added = `Added ${plural(accepted.length, "shift")}`;
  return skipped.length > 0 ? `${added}, and skipped ${skipped.length}` : added;
}

export const changedMessage = (shifts) =>
  `Changed ${shifts.length} shifts from ${formatDay(shifts[0].periodDate)} on`;

/** `job` is needed only to name a single plan. */
export const confirmedMessage = (plans, job) =>
  plans.length === 1 ? `Confirmed ${shiftName(plans[0], job)}` : `Confirmed ${plans.length} plans`;

export const nothingToAdd = ({ skipped }) =>
  skipped.length > 0
    ? "Nothing was added, as every one of these shifts would be skipped."
    : "There are no shifts to add on these dates.";

/** What a rota's review comes to. */
export function rotaSentences({ accepted, replacedPlans }) {
  if (accepted.length === 0) return [];
  const worked = accepted.filter((shift) => !isPlanned(shift)).length;
  const dates = formatRange({ start: accepted[0].periodDate, end: accepted.at(-1).periodDate });
  return [
    `Adds ${plural(accepted.length, "shift")}, ${dates}.`,
    worked > 0 &&
      `${worked} of them ${worked === 1 ? "is" : "are"} in the past, and will be recorded as worked.`,
    worked < accepted.length &&
      "A shift that is still to come stays a plan until you clock it or confirm it.",
    replacedPlans.length > 0 && `This replaces ${plural(replacedPlans.length, "plan")}.`,
  ].filter(Boolean);
}
