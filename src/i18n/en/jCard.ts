export const jCard = {
  title: 'J-Card',
  paper: { a4: 'A4', letter: 'US Letter' },
  card: {
    to: 'To',
    from: 'From',
    linerNotes: 'Liner notes',
    stereo: 'Stereo',
    minutes: 'Min',
    printScale: 'Print at 100%',
    instructions: 'Score the folds at the dashed marks, then cut at the solid ones.',
    rulerLength: 'This ruler is {{length}} mm',
  },
} as const;
