import { PAY_GROUPS } from "../../pay/totals";

const ICONS = {
  regular: "time-outline",
  overtime: "flash-outline",
  differential: "moon-outline",
  leave: "sunny-outline",
  tips: "cash-outline",
  bonus: "gift-outline",
};

/** The pay groups, each with the icon and colour that it has on every screen. */
export const GROUPS = PAY_GROUPS.map((group) => ({
  ...group,
  icon: ICONS[group.key],
  tone: group.key,
}));

export const GROUP_BY_KEY = Object.fromEntries(GROUPS.map((group) => [group.key, group]));

export const TIME_APART_ICONS = { standby: "call-outline", banked: "hourglass-outline" };

/** Tips can be below zero, when more was passed on than came in. */
export const groupsWithPay = (totals) => GROUPS.filter(({ pay }) => totals[pay] !== 0);
