import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useObserved} from '../../hooks/useObserved';
import {useServices} from '../../hooks/useServices';
import {Dialogue} from './Dialogue';
import {Trouble} from './Trouble';

interface StorageGateProps {
  children: ReactNode;
}

/** Tells the learner when what is stored could not be read, or was damaged. */
export function StorageGate({children}: StorageGateProps) {
  const {t} = useTranslation();
  const {store} = useServices();
  const access = useObserved(store, state => state.access);
  const repaired = useObserved(store, state => state.repaired);
  const saveFailed = useObserved(store, state => state.saveFailed);
  const [goesOnUnsaved, setGoesOnUnsaved] = useState(false);
  useAnnouncement(saveFailed && t('storage.saveFailed'));

  if ((access === 'unreadable' || access === 'newer') && !goesOnUnsaved) {
    const goOn = {
      label: t('storage.goOnUnsaved'),
      onPress: () => setGoesOnUnsaved(true),
    };
    const retry = {
      label: t('common.tryAgain'),
      kind: 'main',
      onPress: store.open,
    } as const;
    return (
      <Trouble
        title={t(`storage.${access}.title`)}
        text={t(`storage.${access}.text`)}
        buttons={access === 'unreadable' ? [retry, goOn] : [goOn]}
      />
    );
  }
  return (
    <>
      {children}
      {repaired && (
        <Dialogue
          title={t('storage.repaired.title')}
          text={t('storage.repaired.text')}
          onClose={store.acknowledgeRepair}
          buttons={[
            {
              label: t('common.ok'),
              kind: 'main',
              onPress: store.acknowledgeRepair,
            },
          ]}
        />
      )}
    </>
  );
}
