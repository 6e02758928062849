import {ADVERT_GAP_MS, ADVERT_WAIT_MS} from '../config/rules';
import type {AdProvider} from '../types/services';

interface PacerParts {
  ads: AdProvider;
  now(): number;
  lastAdAt(): string | null;
  setLastAdAt(at: string): void;
}

export interface AdvertPacer {
  /** Asks for an interstitial if one is due. Nothing waits for it. */
  offer(): Promise<void>;
  /** The moment has passed: an advert that has not appeared never will. */
  cancel(): void;
}

export function createAdvertPacer(parts: PacerParts): AdvertPacer {
  const {ads, now, lastAdAt, setLastAdAt} = parts;
  let request: AbortController | null = null;
  const restartGap = () => setLastAdAt(new Date(now()).toISOString());

  async function offer() {
    const last = lastAdAt();
    const sinceLast = last === null ? Infinity : now() - Date.parse(last);
    if (sinceLast < 0) {
      restartGap();
    }
    if (request || sinceLast < ADVERT_GAP_MS) {
      return;
    }
    request = new AbortController();
    const deadline = setTimeout(cancel, ADVERT_WAIT_MS);
    // An advert that fails to load is simply not shown.
    const shown = await ads.showInterstitial(request.signal).catch(() => false);
    clearTimeout(deadline);
    request = null;
    if (shown) {
      restartGap();
    }
  }

  function cancel() {
    request?.abort();
  }

  return {offer, cancel};
}
