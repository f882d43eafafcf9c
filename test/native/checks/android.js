const MANIFEST = 'main/AndroidManifest.xml';

const resourcesIn = project => [
  ...project
    .files(/\/res\/(?!values).*\.\w+$/)
    .map(file => file.match(/res\/([a-z]+)[^/]*\/(\w+)/).slice(1)),
  ...project.find(
    project.files(/\/values\/.*xml$/),
    /<(string|color|style) name="(\w+)"/g,
  ),
  ...project.find(project.files(/\/layout\/.*xml$/), /@\+(id)\/(\w+)/g),
];

export const androidChecks = [
  {
    name: 'every resource that is named exists',
    check: project => {
      const named = [
        ...project.find(project.files(/\.xml$/), /@(\w+)\/(\w+)/g),
        ...project.find(project.files(/\.kt$/), /(?<![.\w])R\.(\w+)\.(\w+)/g),
        [
          'drawable',
          ...project.find('reminderNotice.js', /smallIcon: '(\w+)'/g),
        ],
      ];
      expect(resourcesIn(project)).toEqual(expect.arrayContaining(named));
    },
    planted: [
      ['MinuteWidget.kt', 'R.id.widget_caption', 'R.id.widget_text'],
      [MANIFEST, '@xml/minute_widget', '@xml/widget'],
      ['reminderNotice.js', 'ic_notification', 'ic_sprout'],
    ],
  },
  {
    name: 'every class in the manifest is in the package',
    check: project => {
      const [namespace] = project.find(
        'android/app/build.gradle',
        /namespace "(.*)"/g,
      );
      for (const name of project.find(MANIFEST, /android:name="\.(\w+)"/g)) {
        expect(project.read(`${name}.kt`)).toMatch(
          new RegExp(`^package ${namespace}\n.*class ${name} `, 's'),
        );
      }
    },
    planted: [
      ['MinuteWidget.kt', 'class MinuteWidget', 'class Widget'],
      ['MainActivity.kt', 'package jp.', 'package com.'],
    ],
  },
  {
    name: 'no module method returns a value by accident, or takes a Long',
    check: project => {
      expect(project.read('PhoneModule.kt')).not.toMatch(
        /@ReactMethod\s+fun .*\)(:| =)|@ReactMethod.*\s+fun .*: Long/,
      );
    },
    planted: [
      ['PhoneModule.kt', '(json: String) {', '(json: String) = run {'],
      ['PhoneModule.kt', 'epochMs: Double', 'epochMs: Long'],
    ],
  },
  {
    name: 'every activity, a recreated one too, leaves the splash theme',
    check: project => {
      expect(project.read('MainActivity.kt')).toMatch(
        /RNBootSplash\.init.*setTheme\(R\.style\.AppTheme\)\s+super\.onCreate/s,
      );
    },
    planted: [['MainActivity.kt', 'setTheme(R.style.AppTheme)', '']],
  },
  {
    name: 'Android keeps the records out of cloud backups',
    check: project => {
      expect(project.read(MANIFEST)).toContain('android:allowBackup="false"');
      const [cloud] = project.xml('data_extraction_rules.xml').children;
      expect(
        cloud.children.map(rule => `${rule.name} ${rule.attributes.domain}`),
      ).toEqual(expect.arrayContaining(['exclude file', 'exclude sharedpref']));
    },
    planted: [
      [
        'data_extraction_rules.xml',
        'exclude domain="file"',
        'include domain="file"',
      ],
    ],
  },
];
