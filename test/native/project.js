import { parse as parseXcode } from '@bacons/xcode/json';
import { SaxesParser } from 'saxes';
import { filesIn, readText } from '../../scripts/lib/files';

const FOLDERS = [
  'android/app/src',
  'assets',
  'ios/Mebukubi',
  'ios/Mebukubi.xcodeproj',
  'ios/MebukubiWidget',
  'ios/Shared',
  'src/device',
];

const FILES = FOLDERS.flatMap(folder => filesIn(folder, /./));

/** The root element, as { name, attributes, children, text }. Throws on bad XML. */
const parseXml = text => {
  const open = [{ children: [] }];
  const parser = new SaxesParser({ xmlns: true });
  parser.on('opentag', tag => {
    const attributes = Object.fromEntries(
      Object.values(tag.attributes).map(({ name, value }) => [name, value]),
    );
    const element = { name: tag.name, attributes, children: [], text: '' };
    open.at(-1).children.push(element);
    open.push(element);
  });
  parser.on('text', more => (open.at(-1).text += more));
  parser.on('closetag', () => open.pop());
  parser.write(text).close();
  return open[0].children[0];
};

// The plist readers on npm let most mistakes pass.
const plistValue = ({ name, children, text }) => {
  if (name === 'dict') {
    const keys = children.filter(child => child.name === 'key');
    expect(children).toHaveLength(keys.length * 2);
    return Object.fromEntries(
      keys.map((key, index) => [key.text, plistValue(children[index * 2 + 1])]),
    );
  }
  expect(['array', 'string', 'true', 'false']).toContain(name);
  return (
    { array: children.map(plistValue), string: text }[name] ?? name === 'true'
  );
};

/** The native projects as the checks read them, with one file altered if asked. */
export const openProject = (alteredFile, from, to) => {
  const pathOf = name => FILES.find(file => file.endsWith(`/${name}`)) ?? name;
  const read = name => {
    const text = readText(pathOf(name));
    return pathOf(name) === pathOf(alteredFile) ? text.replace(from, to) : text;
  };
  const xml = name => parseXml(read(name));
  return {
    read,
    xml,
    files: pattern => FILES.filter(file => pattern.test(file)),
    plist: name => plistValue(xml(name).children[0]),
    xcodeObjects: () => parseXcode(read('project.pbxproj')).objects,
    /** The groups of every match of `pattern` in the named files. */
    find: (names, pattern) =>
      [names]
        .flat()
        .flatMap(name =>
          [...read(name).matchAll(pattern)].map(match =>
            match.length > 2 ? match.slice(1) : match[1],
          ),
        ),
  };
};
