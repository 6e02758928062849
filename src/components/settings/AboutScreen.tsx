import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {version} from '../../../app.json';
import licences from '../../../assets/licences.json';
import {Heading} from '../common/Heading';
import {Icon} from '../common/Icon';
import {ListRow} from '../common/ListRow';
import {Note} from '../common/Note';
import {Text} from '../common/Text';
import {Dialogue} from '../feedback/Dialogue';
import {Header} from '../layout/Header';
import {Screen} from '../layout/Screen';

export function AboutScreen() {
  const {t} = useTranslation();
  const [reading, setReading] = useState<(typeof licences)[number] | null>(
    null,
  );
  const close = () => setReading(null);
  return (
    <Screen
      header={<Header title={t('about.title')} />}
      second={
        <>
          <Heading>{t('about.licences')}</Heading>
          {licences.map(licence => (
            <ListRow
              key={licence.font}
              lead={<Icon name="shape-outline" />}
              title={licence.font}
              detail={licence.name}
              onPress={() => setReading(licence)}
            />
          ))}
        </>
      }>
      <Note
        icon="school"
        title={t('about.version', {version})}
        text={t('about.what')}
      />
      <Note
        icon="lock"
        title={t('about.storedTitle')}
        text={t('about.stored')}
      />
      <Note
        icon="translate"
        title={t('about.translationsTitle')}
        text={t('about.translations')}
      />
      {reading && (
        <Dialogue
          title={reading.font}
          onClose={close}
          buttons={[{label: t('common.ok'), onPress: close}]}>
          <Text size="small">{reading.paragraphs.join('\n\n')}</Text>
        </Dialogue>
      )}
    </Screen>
  );
}
