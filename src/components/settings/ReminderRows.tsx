import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useObserved} from '../../hooks/useObserved';
import {useServices} from '../../hooks/useServices';
import {useSetting} from '../../hooks/useSetting';
import {Button} from '../common/Button';
import {Icon} from '../common/Icon';
import {ListRow} from '../common/ListRow';
import {Note} from '../common/Note';
import {SwitchRow} from '../common/SwitchRow';
import {TimePicker} from './TimePicker';

export function ReminderRows() {
  const {t} = useTranslation();
  const {reminders, reminderTrouble} = useServices();
  const [isOn, setIsOn] = useSetting('reminderOn');
  const [time, setTime] = useSetting('reminderTime');
  const [isPicking, setIsPicking] = useState(false);
  const trouble = useObserved(reminderTrouble, value => value);
  useAnnouncement(trouble !== null && t(`reminder.${trouble}.title`));

  const reportFailure = () => reminderTrouble.set('failed');
  async function turn(isWanted: boolean) {
    const isAllowed = isWanted && (await reminders.requestPermission());
    reminderTrouble.set(isWanted && !isAllowed ? 'refused' : null);
    setIsOn(isAllowed);
  }

  return (
    <>
      <SwitchRow
        icon="bell-outline"
        title={t('settings.reminder')}
        detail={t('settings.reminderDetail')}
        isOn={isOn}
        onChange={isWanted => turn(isWanted).catch(reportFailure)}
      />
      {trouble && (
        <Note
          icon="alert-circle-outline"
          tone="bad"
          title={t(`reminder.${trouble}.title`)}
          text={t(`reminder.${trouble}.text`)}>
          <Button
            label={t('reminder.openSettings')}
            onPress={() => reminders.openSystemSettings().catch(reportFailure)}
          />
        </Note>
      )}
      <ListRow
        lead={<Icon name="clock-outline" />}
        title={t('settings.reminderTime')}
        detail={time}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <TimePicker
          time={time}
          onChoose={setTime}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
