import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSetting} from '../../hooks/useSetting';
import {LANGUAGES, type Language} from '../../types/text';
import {Icon} from '../common/Icon';
import {ListRow} from '../common/ListRow';
import {ChoiceDialogue} from '../feedback/ChoiceDialogue';

// Each in its own words, so that anyone can find their way back.
const OWN_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
};

export function LanguageRow() {
  const {t} = useTranslation();
  const [chosen, choose] = useSetting('language');
  const [isPicking, setIsPicking] = useState(false);
  const nameOf = (language: Language | null) =>
    language ? OWN_NAMES[language] : t('settings.phoneLanguage');
  return (
    <>
      <ListRow
        lead={<Icon name="translate" />}
        title={t('settings.language')}
        detail={nameOf(chosen)}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <ChoiceDialogue
          title={t('settings.language')}
          choices={[null, ...LANGUAGES].map(value => ({
            value,
            title: nameOf(value),
          }))}
          chosen={chosen}
          onChoose={choose}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
