import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useServices} from '../../hooks/useServices';
import type {Navigation} from '../../types/routes';
import {Button} from '../common/Button';
import {Dialogue} from '../feedback/Dialogue';

export function ResetButton() {
  const {t} = useTranslation();
  const {store, announce} = useServices();
  const navigation = useNavigation<Navigation>();
  const [stage, setStage] = useState<'asking' | 'failed' | null>(null);
  const close = () => setStage(null);
  useAnnouncement(stage === 'failed' && t('reset.failed.title'));

  async function reset() {
    const isDone = await store.reset();
    setStage(isDone ? null : 'failed');
    if (isDone) {
      announce(t('reset.done'));
      navigation.popTo('Home');
    }
  }

  return (
    <>
      <Button
        kind="danger"
        label={t('reset.button')}
        onPress={() => setStage('asking')}
      />
      {stage && (
        <Dialogue
          title={t(`reset.${stage}.title`)}
          text={t(`reset.${stage}.text`)}
          onClose={close}
          buttons={[
            {label: t('common.cancel'), kind: 'main', onPress: close},
            {label: t('reset.confirm'), kind: 'danger', onPress: reset},
          ]}
        />
      )}
    </>
  );
}
