import { DISCLAIMER, PRIVACY_NOTE } from "../../constants/disclaimer";
import { space } from "../../constants/tokens";
import ListRow from "../ui/ListRow";
import Panel from "../ui/Panel";
import Txt from "../ui/Txt";

const STATEMENTS = [
  { icon: "information-circle-outline", tone: "info", title: "Estimates, not advice", text: DISCLAIMER },
  { icon: "lock-closed-outline", tone: "success", title: "Private to this device", text: PRIVACY_NOTE },
];

export default function AboutPanels() {
  return STATEMENTS.map(({ text, ...row }) => (
    <Panel key={row.title} tight>
      <ListRow {...row} />
      <Txt color="textSoft" style={{ paddingBottom: space.sm }}>
        {text}
      </Txt>
    </Panel>
  ));
}
