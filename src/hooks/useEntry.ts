import {useState} from 'react';
import type {EntryKey} from '../types/keys';
import {applyKey, canSubmit, tidyEntry} from '../utils/answerEntry';
import {observable, type Observable} from '../utils/observable';

export interface Entry extends Observable<{text: string; isWrong: boolean}> {
  press(key: EntryKey): void;
  /** What would be submitted, or null if there is nothing new to mark. */
  ready(): string | null;
  /** It stays in view until the next key replaces it. */
  markWrong(): void;
  clear(): void;
}

function createEntry(): Entry {
  const {get, set, subscribe} = observable({text: '', isWrong: false});
  const live = () => (get().isWrong ? '' : get().text);
  return {
    get,
    subscribe,
    press: key => set({text: applyKey(live(), key), isWrong: false}),
    ready: () => (canSubmit(live()) ? tidyEntry(live()) : null),
    markWrong: () => set({...get(), isWrong: true}),
    clear: () => set({text: '', isWrong: false}),
  };
}

/** What is being typed. It lives outside React, so that no key waits for a render. */
export function useEntry(): Entry {
  return useState(createEntry)[0];
}
