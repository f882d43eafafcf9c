import './expoPlatform';
import { appState } from './appState';
import { clock } from './clock';
import { files } from './files';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { links } from './links';
import { pitch } from './pitch';
import { reminders } from './reminders';
import { screenReader } from './screenReader';
import { sharing } from './sharing';
import { storage } from './storage';
import { system } from './system';
import { voice } from './voice';
import { widget } from './widget';

/** Everything that the app asks of a phone. */
export const device = {
  appState,
  clock,
  files,
  haptics,
  keepAwake,
  links,
  pitch,
  reminders,
  screenReader,
  sharing,
  storage,
  system,
  voice,
  widget,
};
