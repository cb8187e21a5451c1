export { default } from "../ui/FigureLine";
