import { declareRecord } from "./declare";
import { idIn, instant, oneOf, optional, whole } from "./fields";

export const CLOCK = declareRecord({
  fields: {
    id: oneOf(["clock"]),
    shiftId: idIn("shifts"),
    breakStartedAt: optional(instant),
    breakMs: whole,
    breakCount: whole,
    stoppedAt: optional(instant),
  },
});
