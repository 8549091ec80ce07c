import {Linking} from 'react-native';
import {CHANNEL_ID} from './reminderNotification';

export function createNotificationPermission({notifications, platform}) {
  const {default: notifee, AuthorizationStatus} = notifications;
  let hasRequestedPermission = false;

  async function toPermission({authorizationStatus}) {
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
      return 'undetermined';
    }
    if (authorizationStatus === AuthorizationStatus.DENIED) {
      // Android reports DENIED before its first prompt too. The channel is
      // created with the first reminder, so it marks an earlier prompt across
      // launches. isChannelCreated is always true on iOS.
      const hasPrompted =
        hasRequestedPermission || (await notifee.isChannelCreated(CHANNEL_ID));
      return hasPrompted ? 'denied' : 'undetermined';
    }
    return (await notifee.isChannelBlocked(CHANNEL_ID)) ? 'denied' : 'granted';
  }

  /** Resolves `'granted'`, `'denied'` or `'undetermined'`. */
  async function getPermission() {
    return toPermission(await notifee.getNotificationSettings());
  }

  /** Shows the system prompt if the system still offers it. */
  async function requestPermission() {
    const settings = await notifee.requestPermission();
    hasRequestedPermission = true;
    return toPermission(settings);
  }

  async function openSettings() {
    if (platform === 'ios') {
      // openNotificationSettings does nothing on iOS.
      await Linking.openSettings();
      return;
    }
    const isChannelBlocked = await notifee.isChannelBlocked(CHANNEL_ID);
    await notifee.openNotificationSettings(
      isChannelBlocked ? CHANNEL_ID : undefined,
    );
  }

  return {getPermission, requestPermission, openSettings};
}
