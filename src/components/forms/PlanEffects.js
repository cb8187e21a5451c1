import { effectRows } from "../../words/planWords";
import FigureRows from "../ui/FigureRows";

/** Each period that a plan changes, with its gross before and after. */
export default function PlanEffects({ effects }) {
  return <FigureRows testID="affected periods" rows={effectRows(effects)} />;
}
