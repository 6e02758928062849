import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {bestLanguage, loadLanguage} from '../i18n/createI18n';
import {useForeground} from './useForeground';
import {useServices} from './useServices';
import {useSetting} from './useSetting';

/** Follows the setting or the phone. False until the first language is ready. */
export function useLanguage(): boolean {
  const [i18n] = useState(useTranslation().i18n);
  const {preferredLanguages, onLanguageChange} = useServices();
  const [chosen] = useSetting('language');
  const askPhone = () => bestLanguage(preferredLanguages());
  const [phoneLanguage, setPhoneLanguage] = useState(askPhone);
  useForeground(() => setPhoneLanguage(askPhone));

  const language = chosen ?? phoneLanguage;
  const [inUse, setInUse] = useState(language === 'en' ? 'en' : null);
  useEffect(() => {
    let isWanted = language !== inUse;
    loadLanguage(i18n, language).then(() => {
      if (isWanted) {
        i18n.changeLanguage(language);
        onLanguageChange?.(language);
        setInUse(language);
      }
    });
    return () => {
      isWanted = false;
    };
  }, [i18n, language, inUse, onLanguageChange]);
  return inUse !== null;
}
