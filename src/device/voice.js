import { readingOf } from '../rules/readings';
import { nativePhone } from './nativePhone';

export const voice = {
  /**
   * Resolves to whether the phone has an offline Japanese voice. Android lets
   * go of it in the background, so ask again on coming back.
   */
  prepare: async () => Boolean(await nativePhone?.prepareVoice()),

  /** Cuts off whatever is being said. Nothing is queued. */
  speak: text => nativePhone?.speak(readingOf(text)),

  silence: () => nativePhone?.silence(),
};
