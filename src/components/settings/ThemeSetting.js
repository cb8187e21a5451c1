import { useAppStore } from "../../store/appStore";
import { setFlags } from "../../store/records";
import Chips from "../forms/Chips";
import Panel from "../ui/Panel";
import { showError } from "../ui/toasts";

const CHOICES = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
];

export default function ThemeSetting() {
  const choice = useAppStore((state) => state.flags.theme);
  return (
    <Panel title="Look">
      <Chips
        label="Theme"
        options={CHOICES}
        value={choice}
        onChange={(theme) => setFlags({ theme }).catch(showError)}
      />
    </Panel>
  );
}
