export const APP_NAME = "Hourtally";

/** The one text shown on first run, in Settings, on Comparison and in exports. */
export const DISCLAIMER =
  `${APP_NAME} is a personal tracking tool. It gives no payroll, tax, legal, employment or financial advice. ` +
  "Its estimates depend only on the information and pay rules you enter. Check your official paystub, " +
  "and ask your employer or a qualified professional about any pay question.";

export const PRIVACY_NOTE =
  "There is no account and no server. Your records stay on this device, and leave it only in a report " +
  "or backup file that you choose to share. Your phone's own backup leaves them out, so save a backup " +
  "file from Settings before you change phones.";
