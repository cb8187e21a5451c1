import { plainAmount } from "../../utils/money";
import { typedNumber } from "../../utils/numbers";
import { hoursOf } from "../figures";

/** A number as the region's spreadsheets read it. Any other cell is text, and is kept from running as a formula. */
export class NumberCell {
  constructor(plain) {
    this.text = typedNumber(plain);
  }
}

export const numberCell = (plain) => (plain == null ? "" : new NumberCell(plain));

export const moneyCell = (minor, currency) => (minor == null ? "" : numberCell(plainAmount(minor, currency)));

/** 8.00 or 7.3333 */
export const decimalCell = (number) => numberCell(number?.toFixed(4).replace(/0{1,2}$/, ""));

export const hoursCell = (seconds) => decimalCell(hoursOf(seconds));
