export const playlistExport = {
  title: 'Make playlist',
  chooseService: 'Where do you listen?',
  create: 'Create playlist',
  states: {
    creating: 'Creating your playlist…',
    done: 'Your playlist is ready',
    failed: "Your playlist isn't finished",
  },
  summary: '“{{title}}” on {{service}}\n{{found}}',
  open: 'Open in app',
  description: 'Dearside mixtape',
} as const;
