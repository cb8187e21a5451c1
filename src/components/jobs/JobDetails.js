import CurrencyField from "../forms/CurrencyField";
import ZoneField from "../forms/ZoneField";
import Panel from "../ui/Panel";
import ColorField from "./ColorField";
import JobField from "./JobField";
import TermChange from "./TermChange";

export default function JobDetails({ form }) {
  return (
    <Panel>
      <JobField form={form} name="color" as={ColorField} />
      <JobField form={form} name="currency" as={CurrencyField} />
      <JobField form={form} name="timezone" as={ZoneField} />
      <TermChange term="place" />
    </Panel>
  );
}
