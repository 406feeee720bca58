import { NotificationTopic, PUSH_CHANNEL } from '@butcher/core/contract/notifications';
import type { InputOf } from '@butcher/core/contract/operations';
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

  async getToken() {
    const { data: token } = await Notifications.getExpoPushTokenAsync();
    return { token, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
  },

  followTaps(onTap) {
    // While the app is open it shows the news itself.
    Notifications.setNotificationHandler({
      handleNotification: () =>
        Promise.resolve({
          shouldShowBanner: false,
          shouldShowList: false,
          shouldPlaySound: false,
          shouldSetBadge: false,
        }),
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
