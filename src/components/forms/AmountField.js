import { currencySymbol } from "../../utils/money";
import TextField from "./TextField";

export default function AmountField({ currency, ...props }) {
  return <TextField inputMode="decimal" prefix={currencySymbol(currency)} {...props} />;
}
