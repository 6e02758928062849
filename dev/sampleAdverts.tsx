import {Card} from '../src/components/common/Card';
import {Text} from '../src/components/common/Text';
import type {AdProvider} from '../src/types/services';

const LOADING_MS = 400;
const loading = () => new Promise(done => setTimeout(done, LOADING_MS));

export const sampleAdverts: AdProvider = {
  async loadBanner() {
    await loading();
    return (
      <Card>
        <Text centred>Sample banner advert</Text>
      </Card>
    );
  },

  async showInterstitial(cancelled) {
    await loading();
    if (cancelled.aborted) {
      return false;
    }
    const advert = document.body.appendChild(document.createElement('dialog'));
    advert.innerHTML =
      '<form method="dialog"><p>Sample interstitial advert</p><button>Close</button></form>';
    advert.onclose = () => advert.remove();
    advert.showModal();
    return true;
  },
};
