import {useEffect} from 'react';
import {useServices} from './useServices';

/** Has a screen reader say `text` once, and again if `occasion` changes. */
export function useAnnouncement(text: string | false, occasion?: unknown) {
  const {announce} = useServices();
  useEffect(() => {
    if (text) {
      announce(text);
    }
  }, [announce, text, occasion]);
}
