import { GROUP_BY_KEY } from "../periods/groupLooks";

export const KIND_LOOKS = {
  overtime: GROUP_BY_KEY.overtime,
  differential: GROUP_BY_KEY.differential,
  adjustment: { label: "Paid time", icon: "timer-outline", tone: "info" },
};
