import {useTranslation} from 'react-i18next';
import type {IconName} from '../../config/icons';
import {useSetting} from '../../hooks/useSetting';
import {SwitchRow} from '../common/SwitchRow';

interface SettingSwitchProps {
  name: 'soundOn' | 'extraTime' | 'hideCountdown' | 'sevenOnTop';
  icon: IconName;
}

export function SettingSwitch({name, icon}: SettingSwitchProps) {
  const {t} = useTranslation();
  const [isOn, set] = useSetting(name);
  return (
    <SwitchRow
      icon={icon}
      title={t(`settings.${name}.title`)}
      detail={t(`settings.${name}.detail`)}
      isOn={isOn}
      onChange={set}
    />
  );
}
