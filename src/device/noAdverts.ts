import type {AdProvider} from '../types/services';

/** Headsum has no advert vendor, so there is never anything to show. */
export const noAdverts: AdProvider = {
  loadBanner: async () => null,
  showInterstitial: async () => false,
};
