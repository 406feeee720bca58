import { NotificationTopic, PUSH_CHANNEL } from '@butcher/core/contract/notifications';
import type { InputOf } from '@butcher/core/contract/operations';
import { RING_CHANNEL, RING_SOUND, rings } from '@butcher/core/contract/ring';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import * as v from 'valibot';
import { create } from 'zustand';
import { createStoredState } from './stored-state';

export interface Push {
  /** Reads the permission again: it can change in the system's settings while the app is away. */
  checkPermission: () => Promise<void>;
  /** Shows the system's question, unless this has been done before on this device. */
  askOnce: () => Promise<void>;
  /** Shows the system's question, or its settings once it will no longer ask. */
  enable: () => Promise<void>;
  /** Android lists the channel under this name in its settings. */
  nameChannel: (name: string) => Promise<void>;
  /** The same for the channel of new orders, which only a shop's people need. */
  nameRingChannel: (name: string) => Promise<void>;
  /** Has the phone itself show a notification that sounds like a new order's. */
  ringLater: (words: { title: string; body: string }, seconds: number) => Promise<void>;
  /** Asks Expo's service, so it fails offline. */
  getToken: () => Promise<InputOf<'register_device'>>;
  /** Reports each push that is tapped, from the one that started the app, until the function returned is called. */
  followTaps: (onTap: (topic: NotificationTopic) => void) => () => void;
}

/** Null until it is known, and where there is no push. */
const usePermission = create<boolean | null>(() => null);
export const useIsPushAllowed = (): boolean | null => usePermission();

const question = createStoredState('push-question', v.object({ isAsked: v.boolean() }), { isAsked: false });

async function ask(): Promise<void> {
  question.setState({ isAsked: true });
  usePermission.setState((await Notifications.requestPermissionsAsync()).granted, true);
}

const TEST_RING = 'test-ring';

/** While the app is open it shows the news itself. A ring still sounds, since the media volume may be at zero. */
function behaviorInFront({ request }: Notifications.Notification): Notifications.NotificationBehavior {
  const isTest = request.identifier === TEST_RING;
  return {
    shouldShowBanner: isTest,
    shouldShowList: false,
    shouldPlaySound: isTest || rings(String(request.content.data?.event)),
    shouldSetBadge: false,
  };
}

/** Null in a browser. */
export const push: Push | null = {
  async checkPermission() {
    usePermission.setState((await Notifications.getPermissionsAsync()).granted, true);
  },

  async askOnce() {
    await question.restored;
    if (!question.getState().isAsked) await ask();
  },

  async enable() {
    const { canAskAgain } = await Notifications.getPermissionsAsync();
    await (canAskAgain ? ask() : Linking.openSettings());
  },

  async nameChannel(name) {
    if (Platform.OS !== 'android') return;
    const importance = Notifications.AndroidImportance.HIGH;
    await Notifications.setNotificationChannelAsync(PUSH_CHANNEL, { name, importance });
  },

  async nameRingChannel(name) {
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync(RING_CHANNEL, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
      sound: RING_SOUND,
      vibrationPattern: [0, 600, 650, 600, 650, 600],
    });
  },

  async ringLater(words, seconds) {
    await Notifications.scheduleNotificationAsync({
      identifier: TEST_RING,
      content: { ...words, sound: RING_SOUND, interruptionLevel: 'timeSensitive' },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        seconds,
        channelId: RING_CHANNEL,
      },
    });
  },

  async getToken() {
    const { data: token } = await Notifications.getExpoPushTokenAsync();
    return { token, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
  },

  followTaps(onTap) {
    Notifications.setNotificationHandler({
      handleNotification: (notification) => Promise.resolve(behaviorInFront(notification)),
    });
    const report = (response: Notifications.NotificationResponse | null): void => {
      if (!response) return;
      // Or the next person to sign in would be led to it again.
      Notifications.clearLastNotificationResponse();
      const topic = v.safeParse(NotificationTopic, response.notification.request.content.data);
      if (topic.success) onTap(topic.output);
    };
    report(Notifications.getLastNotificationResponse());
    const taps = Notifications.addNotificationResponseReceivedListener(report);
    return () => taps.remove();
  },
};
