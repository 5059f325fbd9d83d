import { DeviceEventEmitter, Platform } from 'react-native';

const PENDING_CAP = Platform.OS === 'android' ? 50 : 64;
const STATUS = { unasked: -1, denied: 0, granted: 1 };
const PRESS = 1;
const [ALL, DISPLAYED, TRIGGER] = [0, 1, 2];

const fresh = () => ({
  permission: 'unasked',
  /** What the person answers when asked. */
  answer: 'granted',
  exactAlarms: true,
  channels: new Set(),
  channelBlocked: false,
  pending: new Map(),
  displayed: new Map(),
  /** The latest tap, until the app asks for it. */
  keptTap: null,
  /** On Android, the notification in the intent that opened the activity. It outlasts the process. */
  inIntent: null,
  openedSettings: [],
});

/** The system's side of react-native-notify-kit. The library's own JavaScript, validators included, runs. */
export const notificationCentre = {
  ...fresh(),
  reset() {
    Object.assign(this, fresh());
  },
  /** When each pending notification is due, by id. */
  times() {
    return Object.fromEntries(
      [...this.pending].map(([id, { trigger }]) => [id, new Date(trigger.timestamp).toISOString()]),
    );
  },
  /** Shows those whose time has come, and gives their ids. */
  ring() {
    const due = [...this.pending].filter(([, { trigger }]) => trigger.timestamp <= Date.now());
    for (const [id, { notification }] of due) {
      this.pending.delete(id);
      const hasChannel = Platform.OS === 'ios' || this.channels.has(notification.android.channelId);
      if (this.permission === 'granted' && hasChannel) this.displayed.set(id, notification);
    }
    return due.map(([id]) => id).filter((id) => this.displayed.has(id));
  },
  tap(id, { startsApp = false } = {}) {
    const detail = { notification: this.displayed.get(id), pressAction: { id: 'default' } };
    if (!this.displayed.delete(id)) throw new Error(`No notification ${id} is on screen.`);
    this.keptTap = detail;
    if (startsApp && Platform.OS === 'android') this.inIntent = { notification: detail.notification };
    if (Platform.OS === 'ios')
      DeviceEventEmitter.emit('app.notifee.notification-event-background', { type: PRESS, detail });
    else if (!startsApp) DeviceEventEmitter.emit('app.notifee.notification-event', { type: PRESS, detail });
  },
};

const centre = notificationCentre;
const settings = () => ({
  authorizationStatus: STATUS[centre.permission],
  android: { alarm: centre.exactAlarms ? 1 : 0 },
  ios: {},
});

async function cancel(ids, which) {
  for (const id of ids) {
    if (which !== DISPLAYED) centre.pending.delete(id);
    if (which !== TRIGGER) centre.displayed.delete(id);
  }
}

export const NotifeeApiModule = {
  getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
  addListener() {},
  removeListeners() {},
  getNotificationSettings: async () => settings(),
  async requestPermission() {
    if (centre.permission === 'unasked') centre.permission = centre.answer;
    return settings();
  },
  createChannel: async ({ id }) => void centre.channels.add(id),
  isChannelBlocked: async (id) => centre.channels.has(id) && centre.channelBlocked,
  async createTriggerNotification(notification, trigger) {
    if (!centre.pending.has(notification.id) && centre.pending.size >= PENDING_CAP) return;
    centre.pending.set(notification.id, { notification, trigger });
  },
  getTriggerNotificationIds: async () => [...centre.pending.keys()],
  getDisplayedNotifications: async () =>
    [...centre.displayed].map(([id, notification]) => ({ id, notification })),
  cancelAllNotificationsWithIds: cancel,
  cancelTriggerNotification: (id) => cancel([id], TRIGGER),
  cancelDisplayedNotification: (id) => cancel([id], DISPLAYED),
  cancelAllNotifications: () => cancel([...centre.pending.keys(), ...centre.displayed.keys()], ALL),
  async getInitialNotification() {
    const initial = centre.keptTap ?? centre.inIntent;
    centre.keptTap = null;
    return initial;
  },
  openNotificationSettings: async () => void centre.openedSettings.push('notifications'),
  openAlarmPermissionSettings: async () => void centre.openedSettings.push('alarms'),
};
