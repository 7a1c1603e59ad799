import { addTracks } from './addTracks';
import { common } from './common';
import { design } from './design';
import { editor } from './editor';
import { jCard } from './jCard';
import { library } from './library';
import { paywall } from './paywall';
import { player } from './player';
import { playlistExport } from './playlistExport';
import { review } from './review';
import { settings } from './settings';
import { share } from './share';
import { streaming } from './streaming';
import { unwrap } from './unwrap';

export const en = {
  addTracks,
  common,
  design,
  editor,
  jCard,
  library,
  paywall,
  player,
  playlistExport,
  review,
  settings,
  share,
  streaming,
  unwrap,
} as const;
