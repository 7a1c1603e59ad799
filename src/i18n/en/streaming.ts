export const streaming = {
  names: { appleMusic: 'Apple Music', spotify: 'Spotify' },
  attribution: 'From {{service}}',
  connectTitle: 'Connect Services',
  connectIntro: 'Connect a music service to find songs and turn tapes into playlists.',
  connectIntroForService: 'Connect {{service}} to continue.',
  connectFooter: 'You sign in with the service itself. Your sign-in stays on this phone.',
  connect: 'Connect {{service}}',
  cardActions: {
    connected: 'Disconnect {{service}}',
    disconnected: 'Connect {{service}}',
    expired: 'Reconnect {{service}}',
  },
  openSettings: 'Open Settings',
  states: {
    connected: 'Connected',
    disconnected: 'Disconnected',
    expired: 'Expired',
    notConfigured: 'Unavailable',
    developerTokenExpired: 'Update needed',
  },
  failures: {
    offline: 'No connection. Check your internet and try again.',
    cancelled: 'The request was cancelled.',
    notConnected: '{{service}} is not connected.',
    expired: 'Your {{service}} sign-in has expired.',
    forbidden: '{{service}} refused this request. Your account may not have access to it.',
    accountNotAllowlisted:
      "Spotify hasn't approved this account for Dearside yet. Try another account, or use Apple Music.",
    noSubscription: 'This needs an Apple Music subscription with Sync Library turned on.',
    permissionDenied:
      'Dearside needs access to your music library. Turn on Media & Apple Music in Settings.',
    authorizationFailed: "Signing in to {{service}} didn't work.",
    developerTokenExpired: 'Update Dearside to keep using Apple Music.',
    notConfigured: "{{service}} isn't available in this build.",
    libraryUnsupported:
      'Apple Music playlists need an iPhone or iPad. Search and song links work here.',
    tokenStorageFailed: "Your {{service}} sign-in couldn't be updated on this phone.",
    serverError: '{{service}} is having trouble right now.',
  },
  rateLimited: {
    minutes_one: '{{service}} is busy. Try again in a minute.',
    minutes_other: '{{service}} is busy. Try again in {{count}} minutes.',
    hours_one: '{{service}} is busy. Try again in an hour.',
    hours_other: '{{service}} is busy. Try again in {{count}} hours.',
  },
} as const;
