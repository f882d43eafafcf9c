const distinct = values => [...new Set(values)].sort();

/** A check that each [file, pattern] finds one and the same value. */
const agreed = (what, planted, ...places) => ({
  name: `${what} is the same everywhere`,
  planted: [planted],
  check: project => {
    const found = places.map(([file, pattern]) =>
      distinct(project.find(file, pattern)),
    );
    expect(found).toEqual(places.map(() => [found[0][0]]));
  },
});

const signatures = found =>
  distinct(
    found.map(
      ([name, parameters]) =>
        `${name}/${
          parameters
            .replace(/\(.*\)|(, )?promise: Promise|_ resolve: .*/, '')
            .split(',')
            .filter(Boolean).length
        }`,
    ),
  );

export const agreementChecks = [
  agreed(
    'the component name',
    ['AppDelegate.swift', '"Mebukubi"', '"main"'],
    ['app.json', /"name": "(.*)"/g],
    ['MainActivity.kt', /getMainComponentName.* = "(.*)"/g],
    ['AppDelegate.swift', /ModuleName = "(.*)"/g],
  ),
  agreed(
    'the module name',
    ['PhoneModule.kt', '"MebukubiPhone"', '"Phone"'],
    ['nativePhone.js', /NativeModules\.(\w+)/g],
    ['PhoneModule.kt', /NAME = "(.*)"/g],
    ['MebukubiPhone.swift', /@objc\((\w+)\)\nclass/g],
    ['MebukubiPhoneBridge.m', /RCT_EXTERN_MODULE\((\w+)/g],
  ),
  agreed(
    "the widget's link",
    ['MinuteWidget.swift', '://minute', '://daily'],
    ['src/constants/links.js', /WIDGET_LINK = '(.*)'/g],
    ['MinuteWidget.kt', /LINK = "(.*)"/g],
    ['MinuteWidget.swift', /URL\(string: "(.*)"/g],
  ),
  agreed(
    "the link's scheme",
    ['Mebukubi/Info.plist', '>mebukubi<', '>mebu<'],
    ['src/constants/links.js', /'(\w+):/g],
    ['Mebukubi/Info.plist', /URLSchemes<\/key>\s*<array>\s*<string>(\w+)/g],
  ),
  agreed(
    'the App Group',
    ['MebukubiWidget.entitlements', 'group.jp.', 'group.com.'],
    ...[
      'Mebukubi.entitlements',
      'MebukubiWidget.entitlements',
      'WidgetSnapshot.swift',
    ].map(file => [file, /[">](group\.[\w.]+)/g]),
  ),
  agreed(
    "the provider's authority",
    ['PhoneModule.kt', '}.shared', '}.files'],
    ['main/AndroidManifest.xml', /\{applicationId\}(.*)"/g],
    ['PhoneModule.kt', /\{context.packageName\}(.*)"/g],
  ),
  agreed(
    'the version',
    ['android/app/build.gradle', 'versionName "', 'versionName "9'],
    ['package.json', /"version": "(.*)"/g],
    ['app.json', /"version": "(.*)"/g],
    ['android/app/build.gradle', /versionName "(.*)"/g],
    ['project.pbxproj', /MARKETING_VERSION = (.*);/g],
  ),
  agreed(
    'the oldest iOS',
    ['project.pbxproj', 'TARGET = 16.4', 'TARGET = 15.1'],
    ['ios/Podfile', /oldest_ios = '(.*)'/g],
    ['project.pbxproj', /IPHONEOS_DEPLOYMENT_TARGET = (.*);/g],
  ),
  {
    name: "the module's methods and their argument counts agree",
    check: project => {
      const called = signatures(
        project.find(
          project.files(/device\/.*js$/),
          /nativePhone\??\.(\w+)\(((?:[^()]|\(.*?\))*)\)/g,
        ),
      );
      const except = name =>
        called.filter(signature => !signature.startsWith(`${name}/`));
      expect(
        signatures(
          project.find(
            'PhoneModule.kt',
            /@ReactMethod.*\s+fun (\w+)\((.*?)\)/g,
          ),
        ),
      ).toEqual(except('pulse'));
      expect(
        signatures(
          project.find(
            'MebukubiPhone.swift',
            /@objc\((\w+)[\w:]*\)\s+func \w+\((.*?)\)/g,
          ),
        ),
      ).toEqual(except('shareFile'));
      expect(
        project
          .find('MebukubiPhoneBridge.m', /METHOD\((.*)\)/g)
          .map(method => method.replace(/\(.*?\)\w+ ?/g, '')),
      ).toEqual(project.find('MebukubiPhone.swift', /@objc\((.*)\)\s+func/g));
    },
    planted: [
      ['PhoneModule.kt', '(json: String)', '(json: String, stage: Int)'],
      ['MebukubiPhoneBridge.m', '(pulse)', '(pulse:(double)strength)'],
      ['MebukubiPhoneBridge.m', ' reject:', ' rejecter:'],
      ['PhoneModule.kt', 'fun silence', 'fun hush'],
      ['widget.js', 'writeWidgetSnapshot', 'writeSnapshot'],
    ],
  },
  {
    name: 'the widgets read only fields that the app writes',
    check: project => {
      const read = [
        ...project.find('WidgetSnapshot.kt', /json\.\w+\("(\w+)"/g),
        ...project.find('WidgetSnapshot.swift', /let (\w+): /g),
      ];
      expect(project.find('src/rules/widgetSnapshot.js', /(\w+): /g)).toEqual(
        expect.arrayContaining(read),
      );
    },
    planted: [
      ['WidgetSnapshot.swift', 'let neckStage', 'let stage'],
      ['WidgetSnapshot.kt', '"streak"', '"currentStreak"'],
    ],
  },
];
