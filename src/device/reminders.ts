import notifee, {
  AlarmType,
  AuthorizationStatus,
  RepeatFrequency,
  TriggerType,
  type NotificationSettings,
} from '@notifee/react-native';
import moment from 'moment';
import {Linking, Platform} from 'react-native';
import type {ReminderDetails, Reminders} from '../types/services';
import {createQueue} from '../utils/queue';

/** Of the channel and of the notification, so that scheduling replaces it. */
const ID = 'daily-reminder';
const SMALL_ICON = 'ic_notification';
/** notifee throws on a time that has passed by the time that it looks. */
const MARGIN_SEC = 5;

function nextOccurrence(time: string, skipToday: boolean): number {
  const [hour, minute] = time.split(':').map(Number);
  const inDays = (days: number) =>
    moment().add(days, 'days').startOf('day').set({hour, minute});
  const isTooLate = inDays(0).isBefore(moment().add(MARGIN_SEC, 'seconds'));
  return inDays(skipToday || isTooLate ? 1 : 0).valueOf();
}

async function isAllowed({authorizationStatus}: NotificationSettings) {
  return (
    authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked(ID))
  );
}

async function schedule(time: string, details: ReminderDetails) {
  const {title, body, channelName, skipToday} = details;
  // A channel is silent unless it is made with a sound, and cannot gain one.
  await notifee.createChannel({id: ID, name: channelName, sound: 'default'});
  if (!(await isAllowed(await notifee.getNotificationSettings()))) {
    return 'refused';
  }
  await notifee.createTriggerNotification(
    {
      id: ID,
      title,
      body,
      android: {
        channelId: ID,
        smallIcon: SMALL_ICON,
        pressAction: {id: 'default'},
      },
      ios: {
        sound: 'default',
        // It must not appear over a test.
        foregroundPresentationOptions: {
          alert: false,
          badge: false,
          banner: false,
          list: false,
          sound: false,
        },
      },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: nextOccurrence(time, skipToday),
      repeatFrequency: RepeatFrequency.DAILY,
      // An inexact alarm needs no permission and survives a restart.
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    },
  );
  return 'scheduled';
}

// Scheduling takes several calls, and a quick cancel must not overtake it.
const inTurn = createQueue();

export const notifeeReminders: Reminders = {
  requestPermission: async () => isAllowed(await notifee.requestPermission()),
  schedule: (time, details) => inTurn(() => schedule(time, details)),
  cancel: () => inTurn(() => notifee.cancelTriggerNotification(ID)),
  openSystemSettings: () =>
    Platform.OS === 'android'
      ? notifee.openNotificationSettings()
      : Linking.openSettings(),
};
