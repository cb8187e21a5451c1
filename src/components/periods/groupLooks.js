export { GROUP_BY_KEY } from "../ui/groupLooks";
