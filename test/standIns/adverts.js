import {Text} from 'react-native';

/** `behaviour` is "succeed", "fail", "nothing", or a delay in milliseconds. */
export function standInAdverts(behaviour = 'nothing') {
  async function load() {
    if (behaviour === 'fail') {
      throw new Error('No advert');
    }
    if (typeof behaviour === 'number') {
      await new Promise(done => setTimeout(done, behaviour));
    }
    return behaviour !== 'nothing';
  }

  return {
    requests: 0,
    shown: 0,
    loadBanner: async () =>
      (await load()) ? <Text>Banner advert</Text> : null,
    async showInterstitial(cancelled) {
      this.requests++;
      const isShown = (await load()) && !cancelled.aborted;
      this.shown += isShown ? 1 : 0;
      return isShown;
    },
  };
}
