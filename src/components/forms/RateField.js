import AmountField from "./AmountField";

/** Pay for an hour, or for another `per`. Its text is read by `parseRate`, and written by `typedRate`. */
export default function RateField({ per = "h", ...props }) {
  return <AmountField suffix={`/${per}`} {...props} />;
}
