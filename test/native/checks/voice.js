const KOTLIN = 'GuideVoice.kt';
const SWIFT = 'GuideVoice.swift';
const MANIFEST = 'main/AndroidManifest.xml';

export const voiceChecks = [
  {
    name: 'Android can see speech engines, and takes only an installed, offline voice',
    check: project => {
      expect(project.read(MANIFEST)).toMatch(
        /<queries>.*"android.intent.action.TTS_SERVICE".*<\/queries>/s,
      );
      expect(project.read(KOTLIN)).toMatch(
        /!voice.isNetworkConnectionRequired &&\s+\S+NOT_INSTALLED !in/,
      );
      expect(project.read(KOTLIN)).not.toMatch(/setLanguage|\.language = /);
    },
    planted: [
      [MANIFEST, 'TTS_SERVICE', 'TTS'],
      [KOTLIN, '!voice.isNetwork', 'voice.isNetwork'],
      [KOTLIN, 'setVoice(voice)', 'setLanguage(voice.locale)'],
    ],
  },
  {
    name: 'the voice ducks music without stopping it, and never queues',
    check: project => {
      expect(project.find(KOTLIN, /\.((?:QUEUE|AUDIOFOCUS_GAIN)\w*)/g)).toEqual(
        ['QUEUE_FLUSH', 'AUDIOFOCUS_GAIN_TRANSIENT_MAY_DUCK'],
      );
      expect(project.read(SWIFT)).toContain(
        'usesApplicationAudioSession = false',
      );
      expect(project.read(SWIFT)).toMatch(/func speak.*\s+silence\(\)/);
    },
    planted: [
      [KOTLIN, 'QUEUE_FLUSH', 'QUEUE_ADD'],
      [KOTLIN, '_MAY_DUCK', ''],
      [SWIFT, 'Session = false', 'Session = true'],
      [SWIFT, '    silence()\n', ''],
    ],
  },
];
