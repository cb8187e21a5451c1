import { currencySigns } from "../../utils/money";
import TextField from "./TextField";

export default function AmountField({ currency, suffix = "", ...props }) {
  const { before, after } = currencySigns(currency);
  return <TextField inputMode="decimal" prefix={before} suffix={after + suffix} {...props} />;
}
