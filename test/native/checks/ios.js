const PROJECT = 'project.pbxproj';
const TARGETS = ['Mebukubi', 'MebukubiWidget'];

const targetOf = (project, name) => {
  const objects = project.xcodeObjects();
  const target = Object.values(objects).find(
    object => object.isa === 'PBXNativeTarget' && object.name === name,
  );
  const phases = target.buildPhases.map(id => objects[id]);
  return {
    phaseKinds: phases.map(phase => phase.isa).join(' '),
    dependsOn: target.dependencies.map(id => objects[objects[id].target].name),
    settings: objects[target.buildConfigurationList].buildConfigurations.map(
      id => objects[id].buildSettings,
    ),
    filesIn: kind =>
      phases
        .find(phase => phase.isa === `PBX${kind}BuildPhase`)
        .files.map(id => objects[objects[id].fileRef].path)
        .sort(),
  };
};

const fromIos = file => `../${file}`.replace('../ios/', '');

export const iosChecks = [
  {
    name: 'the Xcode project names only objects and files that exist',
    check: project => {
      const objects = project.xcodeObjects();
      const listed = Object.values(objects)
        .filter(
          ({ isa, sourceTree, path }) =>
            isa === 'PBXFileReference' &&
            sourceTree === '<group>' &&
            !path.includes('Pods-'),
        )
        .map(({ path }) => path);
      expect(
        project.find(PROJECT, /\b([\dA-F]{24})\b/g).filter(id => !objects[id]),
      ).toEqual([]);
      expect(project.files(/./).map(fromIos)).toEqual(
        expect.arrayContaining(listed),
      );
    },
    planted: [
      [PROJECT, 'dstSubfolderSpec = 13;', 'dstSubfolderSpec = 13'],
      [PROJECT, 'targetProxy = 4', 'targetProxy = 5'],
      [PROJECT, 'path = Shared/WidgetSnapshot', 'path = Shared/Snapshot'],
    ],
  },
  {
    name: 'each target builds its own sources and resources',
    check: project => {
      for (const name of TARGETS) {
        const { filesIn, settings } = targetOf(project, name);
        const own = kinds =>
          project
            .files(new RegExp(`^ios/(${name}|Shared)/[^/]*\\.(${kinds})$`))
            .map(fromIos);
        const fonts = (
          project.plist(`${name}/Info.plist`).UIAppFonts ?? []
        ).map(font => `../assets/fonts/${font}`);
        expect(filesIn('Sources')).toEqual(own('swift|m'));
        expect(filesIn('Resources')).toEqual(
          [...fonts, ...own('xcassets|xcprivacy|storyboard')].sort(),
        );
        expect(settings).toMatchObject(
          Array(2).fill({
            INFOPLIST_FILE: `${name}/Info.plist`,
            CODE_SIGN_ENTITLEMENTS: `${name}/${name}.entitlements`,
          }),
        );
      }
    },
    planted: [
      [PROJECT, /\w+ \/\* SceneDelegate.swift in Sources \*\/,/, ''],
      ['Mebukubi/Info.plist', '<string>RoundedMplus1c-Bold.ttf</string>', ''],
    ],
  },
  {
    name: 'the app embeds the widget before its script phases',
    check: project => {
      const [app, widget] = TARGETS.map(name => targetOf(project, name));
      const idsOf = target =>
        target.settings.map(settings => settings.PRODUCT_BUNDLE_IDENTIFIER);
      expect([app.dependsOn, app.filesIn('CopyFiles')]).toEqual([
        ['MebukubiWidget'],
        ['MebukubiWidget.appex'],
      ]);
      expect(app.phaseKinds).toContain(
        'PBXResourcesBuildPhase PBXCopyFilesBuildPhase',
      );
      expect(idsOf(widget)).toEqual(idsOf(app).map(id => `${id}.widget`));
    },
    planted: [
      [PROJECT, /\w+ \/\* MebukubiWidget.appex in Embed[\w ]+\*\/,/, ''],
      [PROJECT, 'jp.mebukubi.app.widget', 'jp.mebukubi.widget'],
    ],
  },
  {
    name: 'the asset catalogs hold every picture that is named',
    check: project => {
      const images = project
        .files(/Contents\.json$/)
        .flatMap(file =>
          (JSON.parse(project.read(file)).images ?? []).map(image =>
            file.replace('Contents.json', image.filename),
          ),
        );
      const named = project.find(
        'BootSplash.storyboard',
        /(?: image|Color" name)="(\w+)"/g,
      );
      expect(project.files(/\.png$/)).toEqual(expect.arrayContaining(images));
      expect(
        project.files(/set$/).map(folder => folder.match(/(\w+)\.\w+$/)[1]),
      ).toEqual(expect.arrayContaining(named));
    },
    planted: [
      ['BootSplash.storyboard', 'image="SplashLogo', 'image="Logo'],
      ['Garden2.imageset/Contents.json', 'night.png', 'dark.png'],
    ],
  },
  {
    name: 'the app has a scene, asks for nothing else, and keeps its records private',
    check: project => {
      const info = project.plist('Mebukubi/Info.plist');
      const [scene] =
        info.UIApplicationSceneManifest.UISceneConfigurations
          .UIWindowSceneSessionRoleApplication;
      const delegate = scene.UISceneDelegateClassName.replace(
        '$(PRODUCT_MODULE_NAME).',
        '',
      );
      expect(project.read(`${delegate}.swift`)).toContain(`class ${delegate}:`);
      // MMKV moves every store when it finds an App Group key here.
      expect(
        Object.keys(info).filter(key => /Usage|AppGroup/.test(key)),
      ).toEqual(['NSMotionUsageDescription']);
    },
    planted: [
      ['SceneDelegate.swift', 'class SceneDelegate', 'class Scene'],
      ['Mebukubi/Info.plist', 'CFBundleName', 'AppGroupIdentifier'],
    ],
  },
];
