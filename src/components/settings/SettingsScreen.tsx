import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../types/routes';
import {Heading} from '../common/Heading';
import {Icon} from '../common/Icon';
import {ListRow} from '../common/ListRow';
import {Header} from '../layout/Header';
import {Screen} from '../layout/Screen';
import {LanguageRow} from './LanguageRow';
import {ReminderRows} from './ReminderRows';
import {ResetButton} from './ResetButton';
import {SettingSwitch} from './SettingSwitch';
import {ThemePicker} from './ThemePicker';

export function SettingsScreen({navigation}: ScreenProps<'Settings'>) {
  const {t} = useTranslation();
  return (
    <Screen
      header={<Header title={t('settings.title')} />}
      second={
        <>
          <Heading>{t('settings.pace')}</Heading>
          <SettingSwitch name="extraTime" icon="timer-plus-outline" />
          <SettingSwitch name="hideCountdown" icon="timer-off-outline" />
          <SettingSwitch name="sevenOnTop" icon="dialpad" />
          <Heading>{t('settings.yourData')}</Heading>
          <ListRow
            lead={<Icon name="information-outline" />}
            title={t('about.title')}
            detail={t('settings.staysHere')}
            onPress={() => navigation.navigate('About')}
          />
          <ResetButton />
        </>
      }>
      <ThemePicker />
      <SettingSwitch name="soundOn" icon="volume-high" />
      <ReminderRows />
      <LanguageRow />
    </Screen>
  );
}
