export const unwrap = {
  title: 'A tape for you',
  tagTo: 'To: {{toLine}}',
  tagFrom: 'From: {{fromLine}}',
  tagDefault: 'For you',
  skip: 'Tap to skip',
  keep: 'Keep tape',
  kept: 'Saved to Received',
  keepFailed: "This tape couldn't be saved. Free some space and try again.",
  confirmClose: {
    title: 'Keep this tape?',
    message: "It isn't saved yet. If you discard it, you will need the file or link again.",
  },
  failureTitle: "This tape couldn't be opened",
  failures: {
    notATape: 'This is not a tape.',
    damaged: 'It is damaged or was cut short. Ask the sender to send it again.',
    tooLarge: 'It is too large to be a tape.',
    tooManySongs: 'It has too many songs: a side holds 12.',
    newerVersion: 'It was made with a newer version of Dearside. Update the app to open it.',
    unreadable: "The file couldn't be read. Save it to this phone, then use “Open a tape”.",
  },
} as const;
