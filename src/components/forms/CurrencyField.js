import SearchField from "./SearchField";

const loadSearch = () => import("../../utils/currencySearch");

export default function CurrencyField({ label = "Currency", ...props }) {
  return (
    <SearchField
      label={label}
      text={props.value}
      examples="A name, sign or country"
      loadSearch={loadSearch}
      {...props}
    />
  );
}
