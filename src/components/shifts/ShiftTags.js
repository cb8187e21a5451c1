import { useState } from "react";

import { sameTag } from "../../pay/rules/ruleTypes";
import { formatRate } from "../../utils/money";
import Chips from "../forms/Chips";
import { useField } from "../forms/useForm";
import { tagOptions } from "./tagOptions";

/** The role and the tags of a whole shift. A role is a tag that picks its rate, so a shift has one at most. */
export default function ShiftTags({ form, tags, roles, currency }) {
  const { value: own, error, onChange } = useField(form, "tags");
  const roleOf = (tag) => roles.find((role) => sameTag(role.tag, tag));
  const [ownRoles, ownTags] = [own.filter(roleOf), own.filter((tag) => !roleOf(tag))];
  // A tag that no rule uses any more stays on offer after it is unticked.
  const [openedWith] = useState(ownTags);
  const offered = tagOptions(tags, openedWith).flatMap(({ value }) => (roleOf(value) ? [] : value));
  const options = tagOptions(offered, ownTags);

  return (
    <>
      {roles.length > 0 && (
        <Chips
          label="Role"
          options={[
            { value: null, label: "Usual rate" },
            ...roles.map(({ tag, rateMinor }) => ({
              value: tag,
              name: tag,
              label: `${tag} · ${formatRate(rateMinor, currency)}`,
            })),
          ]}
          value={roles.find(({ tag }) => ownRoles.some((it) => sameTag(it, tag)))?.tag ?? null}
          onChange={(role) => onChange(role === null ? ownTags : [...ownTags, role])}
        />
      )}
      {options.length > 0 && (
        <Chips
          multiple
          label="Tags"
          options={options}
          value={ownTags}
          error={error}
          onChange={(next) => onChange([...next, ...ownRoles])}
        />
      )}
    </>
  );
}
