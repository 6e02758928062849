import {useCallback, useEffect, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {isDailyDone} from '../utils/daily';
import {changeSettings} from '../utils/learner';
import {useForeground} from './useForeground';
import {useObserved} from './useObserved';
import {useServices} from './useServices';
import {useSetting} from './useSetting';
import {useToday} from './useToday';

/** Keeps the system's reminder in step with the settings and the day. */
export function useReminderSchedule() {
  const {t} = useTranslation();
  const {reminders, reminderTrouble, store} = useServices();
  const [isOn] = useSetting('reminderOn');
  const [time] = useSetting('reminderTime');
  const isOpen = useObserved(store, state => state.access === 'open');
  const runs = useObserved(store, state => state.learner.runs);
  const today = useToday();
  const skipToday = useMemo(() => isDailyDone(runs, today), [runs, today]);

  const arm = useCallback(async () => {
    if (!isOn) {
      // Settings that could not be read are no reason to cancel a reminder.
      return isOpen ? reminders.cancel() : undefined;
    }
    const outcome = await reminders.schedule(time, {
      title: t('reminder.title'),
      body: t('reminder.body'),
      channelName: t('settings.reminder'),
      skipToday,
    });
    reminderTrouble.set(outcome === 'refused' ? outcome : null);
    if (outcome === 'refused') {
      store.update(changeSettings({reminderOn: false}));
    }
  }, [isOn, isOpen, time, skipToday, t, reminders, reminderTrouble, store]);

  const armOrReport = useCallback(() => {
    arm().catch(() => reminderTrouble.set('failed'));
  }, [arm, reminderTrouble]);

  useEffect(armOrReport, [armOrReport]);
  // Android's trigger drifts with summer time, and permission can be withdrawn.
  useForeground(inForeground => inForeground && armOrReport());
}
