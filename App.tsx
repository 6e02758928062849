import {useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Launch} from './src/components/Launch';
import {ServicesContext, type AppServices} from './src/hooks/useServices';
import {createI18n} from './src/i18n/createI18n';
import {createLearnerStore} from './src/storage/learnerStore';
import type {Services} from './src/types/services';
import {observable} from './src/utils/observable';

interface AppProps {
  services: Services;
}

export function App({services}: AppProps) {
  const [i18n] = useState(createI18n);
  const [appServices] = useState<AppServices>(() => ({
    ...services,
    store: createLearnerStore(services.storage),
    reminderTrouble: observable(null),
  }));
  return (
    <ServicesContext value={appServices}>
      <I18nextProvider i18n={i18n}>
        <SafeAreaProvider initialMetrics={services.initialMetrics}>
          <Launch />
        </SafeAreaProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}
