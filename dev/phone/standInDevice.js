import { WIDGET_LINK } from '../../src/constants/links';
import { createMemoryScheduler } from '../../test/support/memoryScheduler';
import { createScriptedPitch } from './scriptedPitch';

const momentAt = epochMs => ({
  epochMs,
  utcOffsetMin: -new Date(epochMs).getTimezoneOffset(),
});

export const localClock = {
  at: momentAt,
  now: () => momentAt(Date.now()),
  monotonicMs: () => performance.now(),
};

const subscriberOf = listeners => listener => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

/** A `device` for the app, and the `phone` handle that plays the phone's part. */
export const createStandInDevice = ({
  storage,
  capture,
  clock = localClock,
  launchLink,
  speaker,
  fileDialogs,
}) => {
  const reminders = createMemoryScheduler();
  const pitch = createScriptedPitch();
  const stateListeners = new Set();
  const linkListeners = new Set();
  const readerListeners = new Set();
  const unopenedLinks = launchLink ? [launchLink] : [];
  let isActive = true;
  let isReaderOn = false;
  let hasVoice = true;
  let pickFile = fileDialogs?.open;

  const phone = {
    pulses: 0,
    awake: false,
    widget: null,
    shared: [],
    sharedFiles: [],
    cachedFile: null,
    announced: [],
    spoken: [],
    isSilenced: true,
    focusMoves: 0,
    settingsOpened: 0,
    isSplashShown: true,
    get reminders() {
      return reminders.times;
    },
    upcomingReminders: days => reminders.upcoming(days, clock),
    get isSensing() {
      return pitch.isSensing();
    },
    setPitch: pitch.set,
    playDip: pitch.playDip,
    setPermission: answer => {
      reminders.answer = answer;
    },
    setAppState: state => {
      isActive = state === 'active';
      stateListeners.forEach(listener => listener(isActive));
    },
    setPickedFile: file => {
      pickFile = () =>
        file && {
          size: file.size ?? new TextEncoder().encode(file.text).length,
          text: async () => file.text,
        };
    },
    setVoice: isInstalled => {
      hasVoice = isInstalled;
    },
    setScreenReader: isOn => {
      isReaderOn = isOn;
      readerListeners.forEach(listener => listener(isOn));
    },
    openLink: url =>
      linkListeners.size
        ? linkListeners.forEach(listener => listener(url))
        : unopenedLinks.push(url),
    tapWidget: () => phone.openLink(WIDGET_LINK),
    tapReminder: () => phone.openLink(WIDGET_LINK),
  };

  const device = {
    clock,
    storage,
    reminders,
    pitch,
    appState: {
      isActive: () => isActive,
      subscribe: subscriberOf(stateListeners),
    },
    links: {
      subscribe: listener => {
        unopenedLinks.splice(0).forEach(listener);
        return subscriberOf(linkListeners)(listener);
      },
    },
    haptics: { pulse: () => phone.pulses++ },
    keepAwake: {
      hold: () => {
        phone.awake = true;
        return () => (phone.awake = false);
      },
    },
    widget: { write: snapshot => (phone.widget = snapshot) },
    sharing: {
      shareView: async view => phone.shared.push(await capture(view)),
    },
    files: {
      share: async file => {
        phone.cachedFile = file;
        phone.sharedFiles.push(file);
        fileDialogs?.save(file);
      },
      discardShared: () => (phone.cachedFile = null),
      pick: async read => {
        const file = await pickFile?.();
        return file ? read(file) : null;
      },
    },
    screenReader: {
      announce: text => phone.announced.push(text),
      subscribe: listener => {
        listener(isReaderOn);
        return subscriberOf(readerListeners)(listener);
      },
      focus: () => phone.focusMoves++,
    },
    voice: {
      prepare: async () => {
        speaker?.prepare();
        return hasVoice;
      },
      speak: text => {
        phone.spoken.push(text);
        phone.isSilenced = false;
        speaker?.speak(text);
      },
      silence: () => {
        phone.isSilenced = true;
        speaker?.silence();
      },
    },
    system: {
      openSettings: () => phone.settingsOpened++,
      hideSplash: () => (phone.isSplashShown = false),
    },
  };

  return { device, phone };
};
