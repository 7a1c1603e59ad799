import type { Config } from 'tailwindcss';

import { PALETTES } from './constants/palette';

// Each palette role is a colour class (`bg-cell`, `text-secondary`). ThemeRoot sets the variables.
const colors = Object.fromEntries(
  Object.keys(PALETTES.light).map((role) => [role, `var(--color-${role})`])
);

export default {
  content: ['./app/**/*.tsx', './src/**/*.tsx'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset has no type declarations.
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
  },
} satisfies Config;
