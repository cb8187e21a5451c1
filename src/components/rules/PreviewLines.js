import { describeLine } from "../../words/lineWords";
import Dot from "../ui/Dot";
import Inline from "../ui/Inline";
import Txt from "../ui/Txt";

/** Lines of an explained estimate, each as its name and its sum. */
export default function PreviewLines({ lines, currency }) {
  return lines.map((line, index) => {
    const { title, sum } = describeLine(line, currency);
    return (
      <Inline key={index}>
        <Dot color={line.group === "banked" ? "overtime" : line.group} />
        <Txt variant="small" figures style={{ flex: 1 }}>
          {`${title}: ${sum}`}
        </Txt>
      </Inline>
    );
  });
}
