export const DESIGN_TIERS = ['classic', 'premium', 'occasion'] as const;

export type DesignTier = (typeof DESIGN_TIERS)[number];
export type Finish = 'matte' | 'metallic' | 'foil';
export type PatternId = 'hearts' | 'confetti' | 'sunRays' | 'snowflakes';
export type LabelColors = { paper: string; ink: string };

export type Design = {
  /** Travels in shared files and links, so it never changes. */
  id: string;
  name: string;
  tier: DesignTier;
  shellColor: string;
  finish: Finish;
  /** `false` hides the design from the picker. Tapes that use it still render it. */
  available: boolean;
  label: LabelColors;
  patternId?: PatternId;
};

type DesignEntry = Pick<Design, 'id' | 'name' | 'shellColor'> & Partial<Design>;

export const LIGHT_LABEL: LabelColors = { paper: '#FAF4E4', ink: '#1D2140' };
const DARK_LABEL_INK = '#F6ECD0';

function createDesign(tier: DesignTier, entry: DesignEntry): Design {
  return { tier, finish: 'matte', available: true, label: LIGHT_LABEL, ...entry };
}

export const DEFAULT_DESIGN = createDesign('classic', {
  id: 'classic-black',
  name: 'Classic Black',
  shellColor: '#1F1F22',
});

export const DESIGNS: readonly Design[] = [
  DEFAULT_DESIGN,
  createDesign('classic', { id: 'neon-green', name: 'Neon Green', shellColor: '#5BE33C' }),
  createDesign('classic', { id: 'ice-blue', name: 'Ice Blue', shellColor: '#A9D8EE' }),
  createDesign('classic', { id: 'cherry-red', name: 'Cherry Red', shellColor: '#D6323A' }),
  createDesign('classic', {
    id: 'sunshine-yellow',
    name: 'Sunshine Yellow',
    shellColor: '#F7C62F',
  }),
  createDesign('classic', { id: 'vintage-cream', name: 'Vintage Cream', shellColor: '#E8DEC6' }),
  createDesign('premium', {
    id: 'chrome',
    name: 'Chrome',
    shellColor: '#B4BAC2',
    finish: 'metallic',
  }),
  createDesign('premium', {
    id: 'rose-gold',
    name: 'Rose Gold',
    shellColor: '#D49A8C',
    finish: 'metallic',
  }),
  createDesign('premium', {
    id: 'midnight',
    name: 'Midnight',
    shellColor: '#1B2550',
    finish: 'metallic',
    label: { paper: '#121833', ink: DARK_LABEL_INK },
  }),
  createDesign('premium', {
    id: 'forest',
    name: 'Forest',
    shellColor: '#1F4D36',
    finish: 'metallic',
  }),
  createDesign('premium', {
    id: 'gold-foil',
    name: 'Gold Foil',
    shellColor: '#CFA230',
    finish: 'foil',
    label: { paper: '#1A1712', ink: DARK_LABEL_INK },
  }),
  createDesign('occasion', {
    id: 'love-letter',
    name: 'Love Letter',
    shellColor: '#F2B3C2',
    patternId: 'hearts',
  }),
  createDesign('occasion', {
    id: 'birthday-pop',
    name: 'Birthday Pop',
    shellColor: '#7A4DF0',
    patternId: 'confetti',
  }),
  createDesign('occasion', {
    id: 'summer-road-trip',
    name: 'Summer Road Trip',
    shellColor: '#FF8A3D',
    patternId: 'sunRays',
  }),
  createDesign('occasion', {
    id: 'winter-lights',
    name: 'Winter Lights',
    shellColor: '#14506B',
    finish: 'metallic',
    patternId: 'snowflakes',
  }),
];

export const DEFAULT_STRIPE_COLOR = '#FF5A36';

export const STRIPE_SWATCHES = [
  { id: 'orange', color: DEFAULT_STRIPE_COLOR },
  { id: 'pink', color: '#FF2D92' },
  { id: 'yellow', color: '#F7B32B' },
  { id: 'teal', color: '#0E9F9A' },
  { id: 'blue', color: '#2563EB' },
  { id: 'plum', color: '#8E3B5A' },
  { id: 'charcoal', color: '#1F2937' },
] as const;

/** Returns the default design for an unknown `designId`, such as one from a newer release. */
export function getDesign(designId: string): Design {
  return DESIGNS.find((design) => design.id === designId) ?? DEFAULT_DESIGN;
}
