const ANDROID_READ_LIMIT = 2_000_000;

/** AsyncStorage with its platforms' faults. `before(operation, key)` can stall or throw. */
export class FakeStorage {
  disk = new Map();
  before = async () => {};
  #os;
  #dropped = new Set();

  constructor(os) {
    this.#os = os;
  }

  forgetProcess() {
    this.#dropped.clear();
  }

  async getItem(key) {
    try {
      await this.before('read', key);
    } catch (error) {
      // iOS drops the key from its index in memory.
      if (this.#os === 'ios') this.#dropped.add(key);
      throw error;
    }
    const text = this.#dropped.has(key) ? null : (this.disk.get(key) ?? null);
    if (this.#os === 'android' && text?.length > ANDROID_READ_LIMIT) throw new Error('Row too big');
    return text;
  }

  async setItem(key, text) {
    await this.before('write', key);
    // Any write stores that index, and so loses the dropped keys for good.
    this.#dropped.forEach((dropped) => this.disk.delete(dropped));
    this.#dropped.clear();
    this.disk.set(key, text);
  }

  async multiRemove(keys) {
    await this.before('remove');
    keys.forEach((key) => this.disk.delete(key));
  }
}
