export const paywall = {
  title: 'Dearside Premium',
  sampleTitle: 'Just for you',
  benefits: {
    tapes: 'Unlimited tapes',
    designs: 'Every finish and occasion design',
    links: 'Send tapes as links',
    jCards: 'Printable J-Card PDFs',
    watermark: 'No watermark',
  },
  plans: { monthly: 'Monthly', annual: 'Yearly' },
  prices: { monthly: '{{price}} a month', annual: '{{price}} a year' },
  subscribe: 'Subscribe',
  restore: 'Restore',
  renewalTerms:
    'Renews automatically until cancelled. Cancel any time in your App Store subscriptions, at least a day before it renews.',
  terms: 'Terms',
  active: 'Premium is active',
  outcomes: {
    offline: 'No connection — purchases need internet',
    refused: "The store couldn't complete that. Please try again.",
    pending: 'Your purchase is waiting for approval. Premium starts as soon as it is approved.',
    unavailable: "Premium can't be bought on this device.",
    nothingToRestore: 'No active subscription was found for this store account.',
  },
} as const;
