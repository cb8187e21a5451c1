import { zoneLabel } from "../../utils/zones";
import SearchField from "./SearchField";

const loadSearch = () => import("../../utils/zoneSearch");

export default function ZoneField({ label = "Time zone", ...props }) {
  return (
    <SearchField
      label={label}
      text={zoneLabel(props.value)}
      examples="A city, country or zone"
      loadSearch={loadSearch}
      {...props}
    />
  );
}
