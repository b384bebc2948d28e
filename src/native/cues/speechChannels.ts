import {Platform} from 'react-native';
import {isHeadphonesConnected} from 'react-native-device-info';
import Tts, {type TtsEvent, type TtsEvents} from 'react-native-tts';
import type {CueChannel} from '../../services/cueChannel';

const SPEECH_LANGUAGE = 'en-US';

async function configureEngine(): Promise<void> {
  await Tts.getInitStatus();
  await Tts.setIgnoreSilentSwitch('ignore');
  // The patched native modules restore the music volume on finish, failure and cancellation.
  await Tts.setDucking(true);
  // Without English voice data, the phone's default voice reads the cue.
  await Tts.setDefaultLanguage(SPEECH_LANGUAGE).catch(() => {});
}

/** Subscribing to `tts-error` logs an error on iOS, which never emits it. */
function getCompletionEventNames(): TtsEvents[] {
  return Platform.OS === 'android'
    ? ['tts-finish', 'tts-cancel', 'tts-error']
    : ['tts-finish', 'tts-cancel'];
}

/** Speaks `text`, and settles when its utterance ends or `signal` aborts. */
async function speakText(text: string, signal: AbortSignal): Promise<void> {
  const subscriptions: Array<{remove(): void}> = [];
  try {
    await new Promise<void>((resolve, reject) => {
      // `speak` resolves on enqueue, and the previous utterance's event can arrive after that.
      const enqueuedId = Promise.resolve(Tts.speak(text));
      enqueuedId.catch(reject);
      signal.addEventListener('abort', () => resolve());
      for (const eventName of getCompletionEventNames()) {
        const handleCompletion = async (event: unknown) => {
          if ((event as TtsEvent).utteranceId !== (await enqueuedId.catch(() => null))) {
            return;
          }
          if (eventName === 'tts-error') {
            reject(new Error('speech engine emitted tts-error'));
          } else {
            resolve();
          }
        };
        subscriptions.push(Tts.addListener(eventName, handleCompletion));
      }
    });
  } finally {
    subscriptions.forEach(subscription => subscription.remove());
  }
}

/** Both channels drive the one speech engine: the OS routes its audio to connected headphones. */
export function createSpeechChannels(): {speech: CueChannel; headphones: CueChannel} {
  let configuration: Promise<void> | null = null;
  let delivery: AbortController | null = null;

  /** A failed configuration is retried on the next call. */
  function prepareEngine(): Promise<void> {
    configuration ??= configureEngine().catch(error => {
      configuration = null;
      throw error;
    });
    return configuration;
  }

  const speech: CueChannel = {
    isAvailable: () =>
      prepareEngine().then(
        () => true,
        () => false,
      ),

    async deliver(cue) {
      delivery = new AbortController();
      const {signal} = delivery;
      await prepareEngine();
      if (!signal.aborted) {
        await speakText(cue.speechText, signal);
      }
    },

    async cancel() {
      if (delivery === null) {
        return;
      }
      // `stop` rejects only when the engine is not ready, and then nothing is playing.
      const stopping = Tts.stop(false).catch(() => {});
      delivery.abort();
      delivery = null;
      await stopping;
    },
  };

  return {
    speech,
    headphones: {
      ...speech,
      isAvailable: async () => (await isHeadphonesConnected()) && speech.isAvailable(),
    },
  };
}
