export const share = {
  title: 'Share',
  showRoute: 'Include route',
  showRouteDetail: 'Shows where you ran',
  toChatApp: 'Share to chat app',
  toAlbum: 'Save to album',
  more: 'More',
  creating: 'Creating your image…',
  ready: 'Your image is ready',
  saved: 'Saved to your album',
  failed: {
    notSaved: 'The image wasn’t saved',
    notSent: 'The image wasn’t sent',
    message: 'Free up some space and try again.',
  },
  tooLarge: {
    title: 'Over the {{limitMb}} MB limit',
    message: 'Image too large: save to album, then send from the chat app',
  },
  permission: {
    title: 'Allow access to photos',
    message:
      'Instep needs your permission to add this image to your album. Allow it in Settings, then save again.',
  },
  chatApps: {
    title: 'Send with',
    names: {whatsApp: 'WhatsApp', telegram: 'Telegram', messenger: 'Messenger', viber: 'Viber'},
    noneTitle: 'No chat app found',
    noneMessage:
      'WhatsApp, Telegram, Messenger and Viber aren’t on this phone. You can send the image with any other app.',
    other: 'Choose another app',
  },
  image: {
    routeLabel: 'Outline of the route',
    averagePace: 'Average pace',
    splitRange: '{{unit}} {{first}}–{{last}}',
    splitLegend: 'Pace in {{unit}}. Deeper blue is faster.',
    tagline: 'Measured at the foot, step by step',
  },
} as const;
