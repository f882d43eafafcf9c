import { readingOf } from '../../src/rules/readings';

const offlineJapanese = () =>
  speechSynthesis
    .getVoices()
    .find(({ lang, localService }) => localService && lang.startsWith('ja'));

/** Lets a person hear the stand-in's voice, if the browser has an offline one. */
export const browserVoice = {
  // A browser loads its voices when it is first asked for them.
  prepare: offlineJapanese,

  speak: text => {
    const voice = offlineJapanese();
    speechSynthesis.cancel();
    if (voice) {
      speechSynthesis.speak(
        Object.assign(new SpeechSynthesisUtterance(readingOf(text)), {
          voice,
          lang: voice.lang,
        }),
      );
    }
  },

  silence: () => speechSynthesis.cancel(),
};
