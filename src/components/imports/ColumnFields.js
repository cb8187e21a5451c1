import { withRole } from "../../imports/layout/roles";
import SelectField from "../forms/SelectField";
import { ROLE_OPTIONS } from "./answerFields";

const OPTIONS = [{ value: null, label: "Not imported" }, ...ROLE_OPTIONS];
const LONGEST_EXAMPLE = 60;

/** What each column of the file holds. */
export default function ColumnFields({ reading: { columns, roles }, onAnswer }) {
  return columns.map(
    ({ heading, example }, index) =>
      (example !== "" || roles[index] !== null) && (
        <SelectField
          key={index}
          label={heading || `Column ${index + 1}`}
          hint={example && `Such as ${example.slice(0, LONGEST_EXAMPLE)}`}
          options={OPTIONS}
          value={roles[index]}
          onChange={(role) => onAnswer({ roles: withRole(roles, index, role) })}
        />
      ),
  );
}
