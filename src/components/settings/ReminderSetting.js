import { useEffect, useState } from "react";
import { Linking } from "react-native";

import { permissionState } from "../../device/reminders";
import { LIMITS } from "../../records/validation";
import { useAppStore } from "../../store/appStore";
import { setReminderHours } from "../../store/actions/settings";
import { plural } from "../../utils/numbers";
import Notice from "../ui/Notice";
import Panel from "../ui/Panel";
import SelectField from "../forms/SelectField";
import { showError } from "../ui/toasts";
import { useAction } from "../ui/useAction";

const OPTIONS = [
  { value: null, label: "Off" },
  ...Array.from({ length: LIMITS.reminderHours }, (_, index) => ({
    value: index + 1,
    label: `After ${plural(index + 1, "hour")}`,
  })),
];

export default function ReminderSetting() {
  const run = useAction();
  const hours = useAppStore((state) => state.settings.reminderHours);
  const wasRefused = useAppStore((state) => state.flags.reminderRefused);
  const now = useAppStore((state) => state.now);
  const [permission, setPermission] = useState(null);
  // `now` moves on coming back from the system's settings.
  useEffect(() => void permissionState().then(setPermission, showError), [now, wasRefused]);

  return (
    <Panel title="Clock">
      {permission === "unavailable" ? (
        <Notice>Clock-out reminders need the phone app.</Notice>
      ) : (
        <SelectField
          label="Clock-out reminder"
          options={OPTIONS}
          hint="Counted from when you clock in."
          value={hours}
          onChange={(value) => run(() => setReminderHours(value))}
        />
      )}
      {wasRefused && permission === "denied" && (
        <Notice
          tone="warning"
          action={{ title: "Open system settings", onPress: () => run(() => Linking.openSettings()) }}
        >
          The reminder is off because notifications are not allowed for this app.
        </Notice>
      )}
    </Panel>
  );
}
