export const player = {
  more: 'More',
  flip: 'Flip to Side {{side}}',
  play: 'Play {{title}}',
  emptySide: 'Nothing on this side yet.',
  makeOneBack: 'Make one back',
  chooseService: {
    title: 'Where do you listen?',
    message: 'Songs open in that app. You can change this in Settings.',
  },
} as const;
