export const settings = {
  title: 'Settings',
  saveFailed: "That setting couldn't be saved",
  services: 'Connected services',
  listeningService: 'Play songs in',
  askForService: 'Ask',
  subscription: {
    title: 'Subscription',
    free: 'Free',
    freeDetail: '{{tapeCount}} of {{limit}} free tapes used',
    overLimitDetail: 'Your tapes stay yours. New ones need Premium.',
    premiumDetail: 'Paid until {{date}}',
    upgrade: 'Get Premium',
    restore: 'Restore purchases',
    restoring: 'Restoring…',
    manage: 'Manage subscription',
  },
  appearance: 'Appearance',
  appearanceModes: { system: 'System', light: 'Light', dark: 'Dark' },
  reducedMotion: 'Reduced motion',
  reducedMotionModes: { system: 'System', on: 'On', off: 'Off' },
  about: 'About',
  version: 'Version',
  licences: 'Font licences',
  readLicence: 'Read the licence',
  privacy: {
    title: 'Privacy',
    sections: {
      collection: {
        title: 'Dearside collects nothing',
        body: 'There is no account, no advertising, no analytics and no Dearside server. Nothing you do in the app is sent to us.',
      },
      storage: {
        title: 'Your tapes stay on your phone',
        body: "Tapes and settings are stored on this device and are part of your phone's own backup. A deleted tape is removed for good after 30 days.",
      },
      services: {
        title: 'Apple Music and Spotify',
        body: 'Searches, artwork and playlists go straight between your phone and the service you connect, under its own privacy policy. Your sign-in is kept in secure storage on this device and is never backed up. Disconnect deletes it.',
      },
      sharing: {
        title: 'Tapes you send',
        body: 'A file or link holds the tape itself: its title, names, notes, design and songs. Anyone who has it can open it. It holds nothing about your accounts or your phone.',
      },
      purchases: {
        title: 'Purchases',
        body: 'The App Store handles Premium. Dearside only learns, on your device, whether your subscription is active.',
      },
    },
  },
} as const;
