import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialogue} from '../feedback/Dialogue';

interface QuitGuardProps {
  isUp: boolean;
  question: string;
}

/** Asks before any way out of a timed run, Android's Back button included. */
export function QuitGuard({isUp, question}: QuitGuardProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [wayOut, setWayOut] = useState<NavigationAction | null>(null);
  usePreventRemove(isUp, ({data}) => setWayOut(data.action));
  if (!isUp || !wayOut) {
    return null;
  }

  const stay = () => setWayOut(null);
  const quit = () => {
    stay();
    navigation.dispatch(wayOut);
  };
  return (
    <Dialogue
      title={question}
      text={t('quit.clockRuns')}
      onClose={stay}
      buttons={[
        {label: t('quit.stay'), kind: 'main', onPress: stay},
        {label: t('quit.confirm'), kind: 'danger', onPress: quit},
      ]}
    />
  );
}
