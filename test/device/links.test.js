const LINK = 'mebukubi://minute';

const settle = () => new Promise(setImmediate);

/** A new process, whose `launchLink` and `nowMs` the test sets. */
const startProcess = launchLink => {
  jest.resetModules();
  const { Linking } = require('react-native');
  const { clock } = require('../../src/device/clock');
  const { links, openLink } = require('../../src/device/links');
  const phone = { launchLink, nowMs: 0, opened: [], openLink };

  clock.monotonicMs = () => phone.nowMs;
  Linking.getInitialURL = async () => phone.launchLink;
  Linking.addEventListener = (_, listener) => {
    phone.report = url => listener({ url });
    return { remove: () => {} };
  };
  phone.mount = async () => {
    const unmount = links.subscribe(url => phone.opened.push(url));
    await settle();
    return unmount;
  };
  return phone;
};

test('a link waits until the app listens, and is delivered once', async () => {
  const phone = startProcess(null);
  phone.openLink(LINK);
  const unmount = await phone.mount();
  expect(phone.opened).toEqual([LINK]);
  unmount();
  await phone.mount();
  expect(phone.opened).toEqual([LINK]);
});

test('one tap reported twice opens once, and a later tap opens again', async () => {
  const phone = startProcess(null);
  await phone.mount();
  const countAfterTapAt = nowMs => {
    phone.nowMs = nowMs;
    phone.openLink(LINK);
    return phone.opened.length;
  };
  expect([0, 2000, 4000].map(countAfterTapAt)).toEqual([1, 1, 2]);
});

test.each([LINK, `${LINK}#1`])(
  'the launch link %s does not play again when the screens remount',
  async launchLink => {
    const phone = startProcess(launchLink);
    (await phone.mount())();
    phone.nowMs += 60000;
    await phone.mount();
    expect(phone.opened).toEqual([LINK]);
  },
);

test('nor does a later tap, which Android keeps as the launch link', async () => {
  const phone = startProcess(null);
  const unmount = await phone.mount();
  phone.launchLink = `${LINK}#1`;
  phone.report(phone.launchLink);
  unmount();
  phone.nowMs += 60000;
  await phone.mount();
  expect(phone.opened).toEqual([LINK]);
});

test('a tap that opens a new Android activity in the same process is followed', async () => {
  const phone = startProcess(`${LINK}#1`);
  (await phone.mount())();
  phone.nowMs += 60000;
  phone.launchLink = `${LINK}#2`;
  await phone.mount();
  expect(phone.opened).toEqual([LINK, LINK]);
});
