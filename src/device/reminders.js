import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  TriggerType,
} from "@notifee/react-native";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";

const ASKED_FLAG = "reminderPermissionAsked";
const CHANNEL = { id: "clock-out", name: "Clock-out reminder", importance: AndroidImportance.HIGH };
// notifee throws unless the time is still ahead when it looks at the clock.
const MIN_LEAD_MS = 1000;

const notificationId = (shiftId) => `clock-out-${shiftId}`;

/** "granted", "denied" or "undetermined". The browser's twin adds "unavailable". */
export async function permissionState() {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return "undetermined";
  if (authorizationStatus !== AuthorizationStatus.DENIED) return "granted";
  // Android says "denied" before it has ever asked, so the app remembers asking.
  const neverAsked = Platform.OS === "android" && !(await AsyncStorage.getItem(ASKED_FLAG));
  return neverAsked ? "undetermined" : "denied";
}

export async function requestPermission() {
  await notifee.requestPermission({ alert: true, sound: true, badge: false, carPlay: false });
  await AsyncStorage.setItem(ASKED_FLAG, "yes");
  return permissionState();
}

/** Replaces the shift's reminder. Without permission, or for a time already past, it leaves none. */
export async function schedule(shiftId, fireAt) {
  await cancel(shiftId);
  if ((await permissionState()) !== "granted") return;
  await notifee.createChannel(CHANNEL);
  if (fireAt < Date.now() + MIN_LEAD_MS) return;
  await notifee.createTriggerNotification(
    {
      id: notificationId(shiftId),
      title: "Still on the clock?",
      body: "If your shift has ended, clock out to keep your hours right.",
      android: { channelId: CHANNEL.id, smallIcon: "notification_icon", pressAction: { id: "default" } },
      ios: { sound: "default" },
    },
    // The default trigger waits out Doze, and Android 14 silently drops exact alarms. This needs no permission.
    {
      type: TriggerType.TIMESTAMP,
      timestamp: fireAt,
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

/** Also takes the reminder out of the notification tray if it has fired. */
export async function cancel(shiftId) {
  await notifee.cancelNotification(notificationId(shiftId));
}

export async function cancelAll() {
  await notifee.cancelAllNotifications();
}
