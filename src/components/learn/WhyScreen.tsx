import {useTranslation} from 'react-i18next';
import {TECHNIQUES} from '../../techniques/catalogue';
import type {ScreenProps} from '../../types/routes';
import {Card} from '../common/Card';
import {Maths} from '../common/Maths';
import {Note} from '../common/Note';
import {Prose} from '../common/Prose';
import {Well} from '../common/Well';
import {Header} from '../layout/Header';
import {Screen} from '../layout/Screen';
import {PictureView} from './PictureView';

export function WhyScreen({route}: ScreenProps<'Why'>) {
  const {t} = useTranslation();
  const {techniqueId} = route.params;
  const words = `techniques.${techniqueId}` as const;
  const technique = TECHNIQUES[techniqueId];
  const picture = technique.picture(technique.example);

  return (
    <Screen
      header={<Header title={t('why.title')} subtitle={t(`${words}.name`)} />}
      second={
        <>
          <Card>
            <Prose>{t(`${words}.why`)}</Prose>
          </Card>
          <Note
            icon="information-outline"
            title={t('why.limit')}
            text={t(`${words}.limit`)}
          />
        </>
      }>
      <Card>
        <PictureView picture={picture} />
        <Well>
          <Maths size="lead" centred>
            {picture.caption}
          </Maths>
        </Well>
      </Card>
    </Screen>
  );
}
