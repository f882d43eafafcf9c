import { execFileSync } from 'node:child_process';

// The parsers are WebAssembly, which does not load inside Jest's sandbox.
const unparsed = (project, language, pattern) =>
  JSON.parse(
    execFileSync(
      process.execPath,
      ['--liftoff-only', require.resolve('../listUnparsed'), language],
      {
        input: JSON.stringify(
          project.files(pattern).map(file => [file, project.read(file)]),
        ),
      },
    ),
  );

export const syntaxChecks = [
  {
    name: 'Kotlin parses',
    check: project => expect(unparsed(project, 'kotlin', /\.kt$/)).toEqual([]),
    planted: [
      ['PhoneModule.kt', 'fun shareFile(', 'func shareFile('],
      ['MinuteWidget.kt', 'refresh(context)', 'refresh(context'],
    ],
  },
  {
    name: 'Swift parses',
    check: project =>
      expect(unparsed(project, 'swift', /\.swift$/)).toEqual([]),
    planted: [
      ['MinuteView.swift', 'var body: some View {', 'var body: some View'],
    ],
  },
  {
    name: 'no Kotlin template runs on into a Japanese letter',
    check: project =>
      expect(project.find(project.files(/\.kt$/), /(\$\w+[^\s!-~])/g)).toEqual(
        [],
      ),
    planted: [['MinuteWidget.kt', 'streak ?:', '"$streak日" ?:']],
  },
  {
    name: 'XML is well formed',
    check: project =>
      project.files(/\.(xml|storyboard|xcscheme)$/).forEach(project.xml),
    planted: [['release/AndroidManifest.xml', 'xmlns:tools', 'xmlns:tool']],
  },
  {
    name: 'property lists are well formed',
    check: project =>
      project
        .files(/(Info\.plist|\.entitlements|\.xcprivacy)$/)
        .forEach(project.plist),
    planted: [
      ['Mebukubi/Info.plist', '<true/>', ''],
      ['MebukubiWidget/PrivacyInfo.xcprivacy', '<false/>', '<flase/>'],
    ],
  },
];
