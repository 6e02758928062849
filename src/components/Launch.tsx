import {useEffect} from 'react';
import {useLoadedClips} from '../hooks/useClips';
import {useForeground} from '../hooks/useForeground';
import {useLanguage} from '../hooks/useLanguage';
import {useObserved} from '../hooks/useObserved';
import {useReminderSchedule} from '../hooks/useReminderSchedule';
import {useServices} from '../hooks/useServices';
import {ErrorBoundary} from './feedback/ErrorBoundary';
import {StorageGate} from './feedback/StorageGate';
import {LookProvider} from './layout/LookProvider';
import {Navigator} from './Navigator';

/** Draws nothing, so that its changes re-render no screen. */
function Housekeeping() {
  useLoadedClips();
  useReminderSchedule();
  return null;
}

function Opened() {
  return (
    useLanguage() && (
      <LookProvider>
        <Housekeeping />
        <StorageGate>
          <ErrorBoundary>
            <Navigator />
          </ErrorBoundary>
        </StorageGate>
      </LookProvider>
    )
  );
}

/** Shows nothing until storage has answered, so no wrong theme or lock flashes by. */
export function Launch() {
  const {store} = useServices();
  useEffect(() => {
    store.open();
  }, [store]);
  useForeground(store.flush);
  return useObserved(store, state => state.access !== 'opening') && <Opened />;
}
