import { render, screen } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';
import AppText from '../../src/components/ui/AppText';
import Backdrop from '../../src/components/ui/Backdrop';
import Touchable from '../../src/components/ui/Touchable';
import { DisplayProvider } from '../../src/context/display';

const spokenAs = role => {
  render(<Touchable label="月" role={role} aria-checked />);
  const { props } = screen.getByLabelText('月');
  return { role: props.role, ...props.accessibilityState };
};

test.each(['radio', 'checkbox'])(
  'a %s has traits that the system names',
  role => {
    expect(spokenAs(role)).toEqual(
      Platform.select({
        android: { role, checked: true },
        ios: { role: 'button', selected: true },
      }),
    );
  },
);

test('a switch is a switch on both platforms', () => {
  expect(spokenAs('switch')).toEqual({ role: 'switch', checked: true });
});

test('no screen reader stops at a backdrop', () => {
  render(<Backdrop onPress={() => {}} />);
  expect(screen.getByTestId('backdrop').props).toMatchObject({
    accessible: false,
    tabIndex: -1,
  });
});

test.each([
  ['title', 2, 36, 49.85],
  ['body', 3, 30, 46],
])(
  'a %s at %d times has its lines capped with its letters',
  (variant, fontScale, fontSize, lineHeight) => {
    Dimensions.set({
      window: { width: 390, height: 844, scale: 2, fontScale },
    });
    render(<AppText variant={variant}>1</AppText>, {
      wrapper: DisplayProvider,
    });
    expect(screen.getByText('1').props).toMatchObject({
      allowFontScaling: false,
      style: { fontSize, lineHeight: expect.closeTo(lineHeight) },
    });
  },
);

test.each([
  [27, Platform.select({ android: 'elevation', ios: 'boxShadow' })],
  [28, 'boxShadow'],
])('at system version %d, a card is raised by %s', (version, style) => {
  jest.isolateModules(() => {
    jest
      .spyOn(require('react-native').Platform, 'Version', 'get')
      .mockReturnValue(version);
    const { cardShadow } = require('../../src/components/ui/perPlatform');
    expect(Object.keys(cardShadow)).toEqual([style]);
  });
});
