import { chromium } from '@playwright/test';
import { launchOptions } from '../../scripts/lib/browser';
import { buildPage } from '../build';
import { serve } from '../serve';
import { shootScreens } from './screens';

export const SCREEN = { width: 390, height: 800 };

export const dataUrlOf = (bytes, type = 'image/png') =>
  `data:${type};base64,${bytes.toString('base64')}`;

/**
 * Awaits `work({ screens, print })`: the app's screens, at `screenScale` pixels
 * a point, and a function that makes a PNG of a page of HTML.
 */
export const inStudio = async (screenScale, work) => {
  const { server, url } = await serve(await buildPage());
  const browser = await chromium.launch(launchOptions());
  const onPage = async ({ scale, ...viewport }, job) => {
    const page = await browser.newPage({
      viewport,
      deviceScaleFactor: scale,
      baseURL: url,
      timezoneId: 'Asia/Tokyo',
    });
    return job(page).finally(() => page.close());
  };
  const print = (html, size) =>
    onPage(size, async page => {
      await page.setContent(`<!DOCTYPE html><body style="margin: 0">${html}`);
      return page.screenshot();
    });

  const screens = await onPage({ ...SCREEN, scale: screenScale }, shootScreens);
  await work({ screens, print });
  await browser.close();
  server.close();
};
