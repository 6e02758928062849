import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState, type ReactElement} from 'react';
import {useServices} from '../../hooks/useServices';

/** Takes no room unless there is a banner, and drops one that arrives too late. */
export function AdBanner() {
  const {ads} = useServices();
  const [banner, setBanner] = useState<ReactElement | null>(null);

  useFocusEffect(
    useCallback(() => {
      let isOnHome = true;
      ads
        .loadBanner()
        .catch(() => null)
        .then(loaded => isOnHome && loaded && setBanner(loaded));
      return () => {
        isOnHome = false;
        setBanner(null);
      };
    }, [ads]),
  );
  return banner;
}
