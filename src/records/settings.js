import * as v from "valibot";

import { isCurrency } from "../utils/money";
import { declareRecord } from "./declare";
import { date, group, listOf, oneOf, optional, strict } from "./fields";
import { LIMITS, weekdayRule, wholeNumberRule } from "./validation";

export const currencyField = strict("text", v.pipe(v.string(), v.check(isCurrency, "Choose a currency.")));

/** The settings that pay is figured on. */
export const SETTINGS_OPTIONS = {
  weekStart: strict("number", weekdayRule),
  rounding: oneOf(["none", "hundredth"]),
};

export const SETTINGS = declareRecord({
  fields: {
    id: oneOf(["settings"]),
    currency: currencyField,
    ...SETTINGS_OPTIONS,
    pastOptions: listOf(group({ until: date, ...SETTINGS_OPTIONS })),
    reminderHours: optional(
      strict("number", wholeNumberRule(1, LIMITS.reminderHours, "Choose 1 to 24 hours.")),
    ),
  },
});

export const validateSettings = (settings) => SETTINGS.fieldErrors(settings);
