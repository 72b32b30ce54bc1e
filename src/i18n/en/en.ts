import {alarm} from './alarm';
import {breathe} from './breathe';
import {clock} from './clock';
import {common, errorRecovery, moon, storage} from './common';
import {focus} from './focus';
import {categories, home} from './home';
import {monitor} from './monitor';
import {mixer, mixes, player, timer} from './player';
import {postcard} from './postcard';
import {settings} from './settings';
import {system} from './system';

export const en = {
  alarm,
  breathe,
  categories,
  clock,
  common,
  errorRecovery,
  focus,
  home,
  mixer,
  mixes,
  monitor,
  moon,
  player,
  postcard,
  settings,
  storage,
  system,
  timer,
} as const;
