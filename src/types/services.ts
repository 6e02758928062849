import type {ComponentType, ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import type {Metrics} from 'react-native-safe-area-context';
import type {PadKey} from './keys';

type Unsubscribe = () => void;

export interface DocumentStorage {
  /** A key that holds nothing may be null or left out. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all of the documents or none. */
  setMany(documents: Record<string, string>): Promise<void>;
}

export const CLIPS = ['right', 'wrong', 'star', 'pass', 'milestone'] as const;
export type Clip = (typeof CLIPS)[number];

export interface SoundPlayer {
  load(): void;
  /** Does nothing unless the clip is loaded. */
  play(clip: Clip): void;
  release(): void;
}

export interface ReminderDetails {
  title: string;
  body: string;
  /** What Android's settings call this kind of notification. */
  channelName: string;
  /** Set once today's challenge is done. */
  skipToday: boolean;
}

export interface Reminders {
  requestPermission(): Promise<boolean>;
  /** Replaces the daily reminder with one at this local HH:mm. Never prompts. */
  schedule(
    time: string,
    details: ReminderDetails,
  ): Promise<'scheduled' | 'refused'>;
  cancel(): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export interface AdProvider {
  /** Null when there is nothing to show. */
  loadBanner(): Promise<ReactElement | null>;
  /**
   * Must check `cancelled` just before showing. Resolves as soon as it is
   * known whether an advert appeared.
   */
  showInterstitial(cancelled: AbortSignal): Promise<boolean>;
}

export interface GradientProps {
  top: string;
  bottom: string;
  style: StyleProp<ViewStyle>;
}

/** All that the app needs from outside. An entry point hands it to `App`. */
export interface Services {
  storage: DocumentStorage;
  sounds: SoundPlayer;
  reminders: Reminders;
  ads: AdProvider;
  /** Wall-clock milliseconds, which go on counting while the phone sleeps. */
  now(): number;
  newId(): string;
  newSeed(): number;
  /** Language codes such as "de", the most wanted first. */
  preferredLanguages(): string[];
  /** Where a screen reader has to be told which language is in use. */
  onLanguageChange?(language: string): void;
  onForegroundChange(listener: (inForeground: boolean) => void): Unsubscribe;
  /** Has a screen reader say this. */
  announce(text: string): void;
  Gradient: ComponentType<GradientProps>;
  /** The window and its safe area, so that the first frame need not wait. */
  initialMetrics: Metrics | null;
  /** Whether Animated can run off the JavaScript thread. */
  nativeDriver: boolean;
  /** Where there is a hardware keyboard. */
  onHardwareKey?(listener: (key: PadKey) => void): Unsubscribe;
  /** The reader's text size, where the system does not apply it by itself. */
  textScale?: number;
}
