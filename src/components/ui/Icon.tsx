import { SymbolView, type AndroidSymbol, type SFSymbol } from 'expo-symbols';
import type { ReactNode } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';

import type { PaletteRole } from '@/constants/palette';
import { usePalette } from '@/src/theme/PaletteProvider';

export const ICONS = {
  add: { sf: 'plus', material: 'add' },
  addCircle: { sf: 'plus.circle.fill', material: 'add_circle' },
  back: { sf: 'chevron.left', material: 'arrow_back' },
  balance: { sf: 'arrow.up.arrow.down', material: 'balance' },
  check: { sf: 'checkmark', material: 'check' },
  checkCircle: { sf: 'checkmark.circle.fill', material: 'check_circle' },
  chevron: { sf: 'chevron.right', material: 'chevron_right' },
  clear: { sf: 'xmark.circle.fill', material: 'cancel' },
  close: { sf: 'xmark', material: 'close' },
  copy: { sf: 'doc.on.doc', material: 'content_copy' },
  delete: { sf: 'trash', material: 'delete' },
  design: { sf: 'paintpalette.fill', material: 'palette' },
  dragHandle: { sf: 'line.3.horizontal', material: 'drag_handle' },
  duplicate: { sf: 'plus.square.on.square', material: 'library_add' },
  external: { sf: 'arrow.up.right', material: 'open_in_new' },
  file: { sf: 'folder', material: 'folder_open' },
  font: { sf: 'textformat', material: 'text_fields' },
  gift: { sf: 'gift', material: 'redeem' },
  image: { sf: 'photo', material: 'image' },
  info: { sf: 'info.circle', material: 'info' },
  link: { sf: 'link', material: 'link' },
  lock: { sf: 'lock.fill', material: 'lock' },
  more: { sf: 'ellipsis', material: 'more_vert' },
  music: { sf: 'music.note', material: 'music_note' },
  offline: { sf: 'wifi.slash', material: 'wifi_off' },
  paste: { sf: 'doc.on.clipboard', material: 'content_paste' },
  play: { sf: 'play.circle.fill', material: 'play_circle' },
  playlist: { sf: 'music.note.list', material: 'queue_music' },
  premium: { sf: 'sparkles', material: 'auto_awesome' },
  preview: { sf: 'eye', material: 'visibility' },
  print: { sf: 'printer', material: 'print' },
  privacy: { sf: 'hand.raised', material: 'shield' },
  receive: { sf: 'square.and.arrow.down', material: 'download' },
  restore: { sf: 'arrow.uturn.backward', material: 'undo' },
  search: { sf: 'magnifyingglass', material: 'search' },
  settings: { sf: 'gearshape', material: 'settings' },
  share: { sf: 'square.and.arrow.up', material: 'share' },
  text: { sf: 'text.alignleft', material: 'notes' },
  unlimited: { sf: 'infinity', material: 'all_inclusive' },
  warning: { sf: 'exclamationmark.triangle', material: 'warning' },
  zoomIn: { sf: 'plus.magnifyingglass', material: 'zoom_in' },
  zoomOut: { sf: 'minus.magnifyingglass', material: 'zoom_out' },
} satisfies Record<string, { sf: SFSymbol; material: AndroidSymbol }>;

export type IconName = keyof typeof ICONS;

type Props = { name: IconName; size?: number; color?: PaletteRole };

/** A decorative symbol. The control around it carries the accessibility label. */
export function Icon({ name, size = 22, color = 'accent' }: Props): ReactNode {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const { sf, material } = ICONS[name];
  // A Material symbol is text, which the font scale would enlarge beyond its fixed frame.
  const symbolSize = Platform.OS === 'android' ? size / fontScale : size;

  return (
    <View aria-hidden>
      <SymbolView
        name={{ ios: sf, android: material, web: material }}
        size={symbolSize}
        tintColor={palette[color]}
        style={{ width: size, height: size }}
      />
    </View>
  );
}
