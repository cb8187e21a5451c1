import { DISCLAIMER, PRIVACY_NOTE } from "../../constants/disclaimer";
import { palette, space, tones } from "../../constants/tokens";
import ListRow from "../ui/ListRow";
import Panel from "../ui/Panel";
import Txt from "../ui/Txt";

const STATEMENTS = [
  { icon: "information-circle-outline", tone: tones.info, title: "Estimates, not advice", text: DISCLAIMER },
  { icon: "lock-closed-outline", tone: tones.success, title: "Private to this device", text: PRIVACY_NOTE },
];

export default function AboutPanels() {
  return STATEMENTS.map(({ text, ...row }) => (
    <Panel key={row.title} tight>
      <ListRow {...row} />
      <Txt color={palette.textSoft} style={{ paddingBottom: space.sm }}>
        {text}
      </Txt>
    </Panel>
  ));
}
