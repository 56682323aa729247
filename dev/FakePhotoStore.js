import {v4 as createUuid} from 'uuid';

/** Keeps photos in memory. It expects data URIs, as FakePhotoPicker returns. */
export class FakePhotoStore {
  /** The stored data URI of each device id. */
  photos = new Map();

  #isFailing = false;

  /** While `isFailing`, `put` and `remove` reject. */
  setFailing = (isFailing) => {
    this.#isFailing = isFailing;
  };

  put = async (deviceId, localUri) => {
    this.#throwIfFailing();
    this.photos.set(deviceId, localUri);
    return `polelux-photo://${deviceId}/${createUuid()}.jpg`;
  };

  get = async (deviceId) => this.photos.get(deviceId) ?? null;

  readDataUri = (deviceId) => this.get(deviceId);

  remove = async (deviceId) => {
    this.#throwIfFailing();
    this.photos.delete(deviceId);
  };

  #throwIfFailing() {
    if (this.#isFailing) {
      throw new Error('ENOSPC: no space left on device');
    }
  }
}
