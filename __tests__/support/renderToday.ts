import { screen } from '@testing-library/react-native';
import { emitAppState } from './appState';
import { createFakeClock, createFakePlatform } from './fakePlatform';
import { renderApp } from './render';
import { buildTodayHandlers } from './trackingBuilders';

export async function renderToday(handlers = {}, time = undefined) {
  const clock = createFakeClock(time);
  const { requests } = await renderApp({
    platform: createFakePlatform({ clock }),
    handlers: buildTodayHandlers(handlers),
  });
  await screen.findByText('Day 12 of Foundation');

  return {
    listBodies: route =>
      requests
        .filter(request => request.route.startsWith(route))
        .map(({ body }) => body),
    resumeAt: async nextTime => {
      clock.time = nextTime;
      await emitAppState('active');
    },
  };
}
