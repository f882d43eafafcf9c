/** What both home-screen widgets open. */
export const WIDGET_LINK = 'mebukubi://minute';
