import { STAGE_COUNT } from '../../../src/rules/growth';
import { range } from '../../../src/utils/numbers';

const STAGES = range(STAGE_COUNT);
const EXPO_SCENE =
  'node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift';

export const widgetChecks = [
  {
    name: "Android's widget has both pictures of each stage, in order, by day and night",
    check: project => {
      const names = ['', '_done'].flatMap(suffix =>
        STAGES.map(stage => `widget_stage_${stage}${suffix}`),
      );
      expect(project.find('MinuteWidget.kt', /R\.drawable\.(\w+)/g)).toEqual(
        names,
      );
      for (const folder of ['drawable-nodpi', 'drawable-night-nodpi']) {
        expect(project.files(new RegExp(`/${folder}/widget`))).toEqual(
          names
            .map(name => `android/app/src/main/res/${folder}/${name}.png`)
            .sort(),
        );
      }
    },
    planted: [
      ['MinuteWidget.kt', 'stage_2_done', 'stage_2'],
      ['MinuteWidget.kt', 'R.drawable.widget_stage_5,', ''],
    ],
  },
  {
    name: "the iPhone's widget has both layers of both pictures of each stage",
    check: project => {
      const layers = project.find('MinuteView.swift', /picture\("(\w+)"/g);
      const [suffixes] = project.find(
        'MinuteView.swift',
        /isDone \? "(\w*)" : "(\w*)"/g,
      );
      const named = layers.flatMap(layer =>
        STAGES.flatMap(stage => suffixes.map(suffix => layer + stage + suffix)),
      );
      const held = project
        .files(/MebukubiWidget.*imageset$/)
        .map(folder => folder.match(/(\w+)\.imageset/)[1]);
      expect(new Set(named)).toEqual(new Set(held));
    },
    planted: [
      ['MinuteView.swift', '"Garden"', '"Stage"'],
      ['MinuteView.swift', '"Done"', '"Lit"'],
    ],
  },
  {
    name: 'めぶまる stays, in colour, where iOS removes the background',
    check: project => {
      const find = pattern => project.find('MinuteView.swift', pattern);
      expect(find(/containerBackground.* \{ (.*) \}/g)).toEqual(['garden']);
      expect(
        find(
          /#available\(iOS ([\d.]+).*\s+picture\("(\w+)"\)\.widgetAccentedRenderingMode/g,
        ),
      ).toEqual([['18.0', 'Figure']]);
    },
    planted: [
      ['MinuteView.swift', '{ garden }', '{ garden.overlay(figure) }'],
      ['MinuteView.swift', 'iOS 18.0', 'iOS 17.0'],
    ],
  },
  {
    name: 'each widget asks its snapshot all that it can answer, and nothing else',
    check: project => {
      for (const [widget, snapshot] of [
        ['MinuteWidget.kt', 'WidgetSnapshot.kt'],
        ['MinuteView.swift', 'WidgetSnapshot.swift'],
      ]) {
        expect(
          project.find(widget, /\b(?:snapshot\??|it)\.(\w+)\(/g).sort(),
        ).toEqual(project.find(snapshot, /^ {2}func? (\w+)/gm).sort());
      }
    },
    planted: [
      ['WidgetSnapshot.kt', 'fun isDoneToday', 'fun isDone'],
      ['MinuteView.swift', 'entry.snapshot?.isDone(on: entry.date) ?? ', ''],
    ],
  },
  {
    name: 'MainActivity clears a replayed tap, and marks each new one before React Native sees it',
    check: project => {
      expect(
        project.find(
          'MainActivity.kt',
          /(setData\(null\)|removeExtra\(.*\)|markTap\(intent\)|super\.\w+)/g,
        ),
      ).toEqual([
        'setData(null)',
        'removeExtra("notification")',
        'markTap(intent)',
        'super.onCreate',
        'markTap(intent)',
        'super.onNewIntent',
      ]);
    },
    planted: [
      ['MainActivity.kt', 'intent.removeExtra("notification")', ''],
      ['MainActivity.kt', 'markTap(intent)', ''],
    ],
  },
  {
    name: "the scene delegate overrides a method of Expo's, which leaves the window with the app",
    check: project => {
      const methods = (file, modifier) =>
        project.find(file, new RegExp(`${modifier} func ([^{]+)`, 'g'));
      const [overridden] = methods('SceneDelegate.swift', 'override');
      expect(methods(EXPO_SCENE, 'open')).toContain(overridden);
      expect(project.find(EXPO_SCENE, /provider\??\.window = (\w+)/g)).toEqual([
        'window',
      ]);
    },
    planted: [
      ['SceneDelegate.swift', 'willConnectTo session', 'connectTo session'],
      [EXPO_SCENE, 'window = nil', 'provider.window = nil'],
    ],
  },
];
