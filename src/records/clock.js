import { declareRecord } from "./declare";
import { group, id, idIn, instant, oneOf, optional, whole } from "./fields";
import { SHIFT, breaksField } from "./shift";

/** What clocking in overwrites on the plan that it takes over, kept in case the run is discarded. */
export const PLAN_FIELDS = {
  start: instant,
  end: instant,
  breakMinutes: whole,
  breaks: breaksField,
  source: SHIFT.fields.source,
  seriesId: optional(id),
};

export const CLOCK = declareRecord({
  fields: {
    id: oneOf(["clock"]),
    shiftId: idIn("shifts"),
    breakStartedAt: optional(instant),
    breakMs: whole,
    stoppedAt: optional(instant),
    plan: optional(group(PLAN_FIELDS)),
  },
});
