const ROW_LIMIT = 1_000_000;

/** Like Android's, it refuses a value of more than 1 MB. */
export function memoryStorage(documents = {}) {
  return {
    documents: {...documents},
    /** The keys of each write that landed. */
    writes: [],
    failsToRead: false,
    failsToWrite: false,

    async getMany(keys) {
      if (this.failsToRead) {
        throw new Error('Cannot read');
      }
      const present = keys.filter(key => key in this.documents);
      return Object.fromEntries(present.map(key => [key, this.documents[key]]));
    },

    async setMany(written) {
      const sizes = Object.values(written).map(text => Buffer.byteLength(text));
      if (this.failsToWrite || Math.max(...sizes) > ROW_LIMIT) {
        throw new Error('Cannot write');
      }
      Object.assign(this.documents, written);
      this.writes.push(Object.keys(written).sort());
    },

    stored(name) {
      return JSON.parse(this.documents[name] ?? '{}').data;
    },
  };
}
