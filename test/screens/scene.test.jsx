import { act, screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';
import Sky from '../../src/components/scene/Sky';
import { drawn, placings, scenesDrawn } from '../support/pictures';
import { comeBackAt, pass, press, renderApp } from '../support/renderApp';

const openAt = wall => renderApp({ prepare: ({ setClock }) => setClock(wall) });

const barStyles = () =>
  screen.UNSAFE_getAllByType(StatusBar).map(({ props }) => props.barStyle);

test('night falls on a Home left open, and turns the status bar light there only', async () => {
  const [dusk, night] = ['2027-03-10T18:39', '2027-03-10T18:40'];
  const { setClock } = await openAt(dusk);
  expect([scenesDrawn(undefined, dusk), scenesDrawn(undefined, night)]).toEqual(
    [[0], []],
  );
  expect(barStyles()).not.toContain('light-content');

  setClock(night);
  await pass(60);
  expect(scenesDrawn(undefined, night)).toEqual([0]);
  expect(barStyles()).toContain('light-content');

  await press('設定');
  expect(barStyles()).not.toContain('light-content');
});

test('the scene has caught up when the app comes back', async () => {
  await comeBackAt(await renderApp(), '2027-09-15T21:00');
  expect(scenesDrawn(undefined, '2027-09-15T21:00')).toEqual([0]);
});

test('snow falls without a path changing, and only while Home is in view', async () => {
  const { phone } = await openAt('2027-01-15T12:00');
  const sky = screen.UNSAFE_getByType(Sky.type);
  const changes = async read => {
    await pass(0.3);
    const before = JSON.stringify(read(sky));
    await pass(1);
    return JSON.stringify(read(sky)) !== before;
  };
  expect([await changes(placings), await changes(drawn)]).toEqual([
    true,
    false,
  ]);

  await act(async () => phone.setAppState('background'));
  expect(await changes(placings)).toBe(false);
  await act(async () => phone.setAppState('active'));
  expect(await changes(placings)).toBe(true);
  await press('設定');
  expect(await changes(placings)).toBe(false);
});
