import { useCallback, useEffect, useRef } from 'react';
import { WIDGET_LINK } from '../constants/links';
import { routes } from '../constants/routes';
import { dailyRoutineOn } from '../content/routines';
import { useActions, useDevice } from '../context/AppContext';
import { dateOf } from '../utils/calendar';

const dailyPlayerAt = moment => ({
  name: routes.player,
  params: { routineId: dailyRoutineOn(dateOf(moment)).id },
});

/**
 * Follows each link once. A link waits until the stack is ready and past the
 * safety notice, so call the returned function whenever the stack changes.
 */
export const useWidgetLink = navigation => {
  const { clock, links } = useDevice();
  const { deferUnreadWelcome } = useActions();
  const waiting = useRef(null);

  const follow = useCallback(() => {
    const url = waiting.current;
    const stack = url && navigation.isReady() && navigation.getRootState();
    if (!stack || stack.routes[0].name !== routes.home) {
      return;
    }
    waiting.current = null;
    const [home] = stack.routes;
    const [preloaded] = stack.preloadedRoutes;
    const player = { ...preloaded, ...dailyPlayerAt(clock.now()) };
    const next = url === WIDGET_LINK ? [home, player] : [home];
    // A session that is under way refuses this: see useUnderWay.
    navigation.reset({ index: next.length - 1, routes: next });
    deferUnreadWelcome();
  }, [clock, deferUnreadWelcome, navigation]);

  useEffect(
    () =>
      links.subscribe(url => {
        waiting.current = url;
        follow();
      }),
    [follow, links],
  );

  return follow;
};
