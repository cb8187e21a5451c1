import AboutPanels from "../components/settings/AboutPanels";
import BackupPanel from "../components/settings/BackupPanel";
import ReminderSetting from "../components/settings/ReminderSetting";
import ThemeSetting from "../components/settings/ThemeSetting";
import ActionButton from "../components/ui/ActionButton";
import Page from "../components/ui/Page";
import Panel from "../components/ui/Panel";
import CurrencyField from "../components/forms/CurrencyField";
import SelectField from "../components/forms/SelectField";
import { useAction } from "../components/ui/useAction";
import { WEEKDAY_OPTIONS } from "../components/forms/weekdayOptions";
import { APP_NAME } from "../constants/disclaimer";
import { useAppStore } from "../store/appStore";
import { deleteAllData } from "../store/actions/erase";
import { setCurrency, changeSettings } from "../store/actions/settings";

const ROUNDINGS = [
  { value: "none", label: "None" },
  { value: "hundredth", label: "Nearest 0.01 h" },
];

export default function AppSettingsScreen() {
  const run = useAction();
  const settings = useAppStore((state) => state.settings);
  const paySetting = (name) => ({
    value: settings[name],
    onChange: (value) => run(() => changeSettings({ [name]: value })),
  });
  return (
    <Page tag={APP_NAME} title="Settings">
      <Panel title="Pay">
        <CurrencyField
          value={settings.currency}
          hint="For new jobs."
          onChange={(code) => run(() => setCurrency(code))}
        />
        <SelectField
          label="Week starts on"
          options={WEEKDAY_OPTIONS}
          hint="For weekly overtime, unless a job has its own."
          {...paySetting("weekStart")}
        />
        <SelectField
          label="Rounding of hours"
          options={ROUNDINGS}
          hint="At 0.01 h, a shift of 7:20 is paid as 7.33 h."
          {...paySetting("rounding")}
        />
      </Panel>
      <ReminderSetting />
      <ThemeSetting />
      <BackupPanel />
      <AboutPanels />
      <ActionButton
        title="Delete all data"
        icon="trash-outline"
        variant="dangerOutline"
        onPress={() => run(deleteAllData)}
      />
    </Page>
  );
}
