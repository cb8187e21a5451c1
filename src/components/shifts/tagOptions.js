import { sameTag } from "../../pay/rules/ruleTypes";

/** The rules' tags and a shift's `own`, once each and as the shift spells them, as options. */
export const tagOptions = (offered, own) =>
  [...own, ...offered.filter((tag) => !own.some((it) => sameTag(it, tag)))]
    .sort()
    .map((tag) => ({ value: tag, label: tag }));
