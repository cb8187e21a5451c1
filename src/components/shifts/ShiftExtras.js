import { tagsOf } from "../../pay/previews";
import { sameTag } from "../../pay/rules/ruleTypes";
import AmountField from "../forms/AmountField";
import Chips from "../forms/Chips";
import Fold from "../ui/Fold";
import Panel from "../ui/Panel";
import Toggle from "../forms/Toggle";
import WhenField from "../forms/WhenField";
import RepeatedTimeChoice from "./RepeatedTimeChoice";

/** The shift's rarer options, one tap away. Those that no rule of the job uses are left out. */
export default function ShiftExtras({ form, job, rules }) {
  const { values, shown } = form;
  const tags = [...values.tags, ...tagsOf(rules)]
    .filter((tag, index, all) => all.findIndex((it) => sameTag(it, tag)) === index)
    .sort();
  const hasAutoBreak = values.noAutoBreak || rules.some(({ type }) => type === "autoBreak");
  const isInUse =
    values.breakStart ||
    values.rateMinor ||
    values.tags.length > 0 ||
    values.noAutoBreak ||
    values.bonusDiscretionary;

  return (
    <Panel tight>
      <Fold
        icon="options-outline"
        title="More options"
        detail={values.leave ? "Other rate" : `Break time, other rate${tags.length > 0 ? ", tags" : ""}`}
        startsOpen={Boolean(isInUse)}
        hasError={Boolean(shown.breakStart || shown.rateMinor)}
      >
        {!values.leave && (
          <>
            {tags.length > 0 && (
              <Chips
                multiple
                label="Tags"
                options={tags.map((tag) => ({ value: tag, label: tag }))}
                {...form.field("tags")}
              />
            )}
            <WhenField
              mode="time"
              optional
              label="Break began at"
              hint="Left blank, the break is placed mid-shift."
              {...form.field("breakStart")}
            />
            <RepeatedTimeChoice form={form} name="breakStart" label="break" timezone={job.timezone} />
            {hasAutoBreak && (
              <Toggle
                label="Worked through the break"
                hint="No automatic break is taken off."
                {...form.field("noAutoBreak")}
              />
            )}
            <Toggle
              label="Discretionary bonus"
              hint="Keeps this bonus out of an average overtime rate."
              {...form.field("bonusDiscretionary")}
            />
          </>
        )}
        <AmountField
          label="Other hourly rate"
          currency={job.currency}
          suffix="/h"
          hint="For a second role. Left blank, the job's rate applies."
          {...form.field("rateMinor")}
        />
      </Fold>
    </Panel>
  );
}
