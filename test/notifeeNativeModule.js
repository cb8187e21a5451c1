/**
 * The native half of notifee, so that its real JavaScript half, with its validation, runs in tests.
 * `status` and `answer` are notifee's AuthorizationStatus before and after the system's question.
 */
export function createNotifeeNativeModule({ status, answer = status }) {
  const triggers = new Map();
  const channels = new Set();
  const getNotificationSettings = async () => ({ authorizationStatus: status });
  return {
    triggers,
    channels,
    ANDROID_API_LEVEL: 35,
    addListener() {},
    removeListeners() {},
    getNotificationSettings,
    requestPermission() {
      status = answer;
      return getNotificationSettings();
    },
    createChannel: async ({ id }) => channels.add(id),
    createTriggerNotification: async (notification, trigger) =>
      triggers.set(notification.id, { notification, trigger }),
    cancelNotification: async (id) => triggers.delete(id),
    cancelAllNotificationsWithIds: async (ids) => ids.forEach((id) => triggers.delete(id)),
    cancelAllNotifications: async () => triggers.clear(),
  };
}
