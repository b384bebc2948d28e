import type {CueChannel} from '../../services/cueChannel';

/** ANT+ has no transport without a vendor SDK, so the channel is never available on a phone. */
export const antPlusChannel: CueChannel = {
  isAvailable: async () => false,
  deliver: () => Promise.reject(new Error('antPlus channel has no transport')),
  cancel: async () => {},
};
