import { vars } from 'nativewind';
import { createContext, use, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { PALETTES, type Palette } from '@/constants/palette';

const PaletteContext = createContext(PALETTES.light);

type Props = { palette: Palette; children: ReactNode };

/** Applies `palette` to the colour classes and to `usePalette` in everything below it. */
export function PaletteProvider({ palette, children }: Props): ReactNode {
  const variables = useMemo(() => {
    const entries = Object.entries(palette).map(([role, color]) => [`--color-${role}`, color]);
    return vars(Object.fromEntries(entries));
  }, [palette]);

  return (
    <PaletteContext value={palette}>
      <View className="flex-1" style={variables}>
        {children}
      </View>
    </PaletteContext>
  );
}

/** For colours that a class cannot set, such as an icon's tint. */
export function usePalette(): Palette {
  return use(PaletteContext);
}
