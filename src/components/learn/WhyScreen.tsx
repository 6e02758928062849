import {useTranslation} from 'react-i18next';
import {useLook} from '../../hooks/useLook';
import type {ScreenProps} from '../../types/routes';
import {Card} from '../common/Card';
import {Note} from '../common/Note';
import {Prose} from '../common/Prose';
import {shapes} from '../common/surfaces';
import {Header} from '../layout/Header';
import {Screen} from '../layout/Screen';
import {PictureCard} from './PictureCard';

export function WhyScreen({route}: ScreenProps<'Why'>) {
  const {t} = useTranslation();
  const {isWide} = useLook();
  const {techniqueId} = route.params;
  const words = `techniques.${techniqueId}` as const;

  return (
    <Screen
      header={<Header title={t('why.title')} subtitle={t(`${words}.name`)} />}
      second={
        <>
          <Card style={isWide && shapes.tall}>
            <Prose size={isWide ? 'lead' : 'body'}>{t(`${words}.why`)}</Prose>
          </Card>
          <Note
            icon="information-outline"
            title={t('why.limit')}
            text={t(`${words}.limit`)}
          />
        </>
      }>
      <PictureCard techniqueId={techniqueId} />
    </Screen>
  );
}
