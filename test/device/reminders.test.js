import notifee, {
  AlarmType,
  AuthorizationStatus,
  RepeatFrequency,
} from '@notifee/react-native';
import {Linking} from 'react-native';
import {notifeeReminders} from '../../src/device/reminders';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const DETAILS = {
  title: 'Title',
  body: 'Body',
  channelName: 'Channel',
  skipToday: false,
};
const permit = (call, authorizationStatus) =>
  call.mockResolvedValueOnce({authorizationStatus});

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('schedules one inexact daily trigger, on a channel that has a sound', async () => {
  expect(await notifeeReminders.schedule('19:00', DETAILS)).toBe('scheduled');
  await notifeeReminders.schedule('08:00', DETAILS);
  const [[channel]] = notifee.createChannel.mock.calls;
  const [[notification, trigger], [second]] =
    notifee.createTriggerNotification.mock.calls;

  expect(channel).toMatchObject({name: 'Channel', sound: 'default'});
  expect(notification).toMatchObject({
    id: second.id,
    title: 'Title',
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      pressAction: {id: 'default'},
    },
    ios: {
      foregroundPresentationOptions: {banner: false, list: false, sound: false},
    },
  });
  expect(trigger).toMatchObject({
    repeatFrequency: RepeatFrequency.DAILY,
    alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
  });
  expect(notifee.requestPermission).not.toHaveBeenCalled();
});

test.each([
  ['2027-01-07T10:00:00Z', false, '2027-01-07T19:00Z'],
  ['2027-01-07T10:00:00Z', true, '2027-01-08T19:00Z'],
  ['2027-01-07T18:59:58Z', false, '2027-01-08T19:00Z'],
  ['2027-03-27T20:00:00Z', false, '2027-03-28T18:00Z'],
])(
  'at %s, skipping today %s, 19:00 in London is next %s',
  async (now, skipToday, next) => {
    jest.setSystemTime(Date.parse(now));
    await notifeeReminders.schedule('19:00', {...DETAILS, skipToday});
    expect(notifee.createTriggerNotification.mock.calls[0][1].timestamp).toBe(
      Date.parse(next),
    );
  },
);

test('a denied permission or a blocked channel is a refusal', async () => {
  permit(notifee.requestPermission, AuthorizationStatus.DENIED);
  expect(await notifeeReminders.requestPermission()).toBe(false);
  permit(notifee.getNotificationSettings, AuthorizationStatus.DENIED);
  expect(await notifeeReminders.schedule('19:00', DETAILS)).toBe('refused');
  notifee.isChannelBlocked.mockResolvedValueOnce(true);
  expect(await notifeeReminders.schedule('19:00', DETAILS)).toBe('refused');
  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});

test('a cancel does not overtake the scheduling before it', async () => {
  await Promise.all([
    notifeeReminders.schedule('19:00', DETAILS),
    notifeeReminders.cancel(),
  ]);
  const {createTriggerNotification: create, cancelTriggerNotification: cancel} =
    notifee;
  expect(cancel).toHaveBeenCalledWith(create.mock.calls[0][0].id);
  expect(cancel.mock.invocationCallOrder[0]).toBeGreaterThan(
    create.mock.invocationCallOrder[0],
  );
});

test('on iOS, where notifee opens nothing, the system’s own link is used', async () => {
  await notifeeReminders.openSystemSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});
