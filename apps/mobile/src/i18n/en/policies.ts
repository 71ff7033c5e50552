export const policies = {
  title: 'Rules and privacy',
  contact: 'Contact',
  contactMessage: 'For a question, a concern or an appeal, write to the people who run Moonline.',
  version: 'Moonline {{appVersion}}',
  rules: {
    title: 'Community rules',
    sections: {
      honesty: {
        heading: 'Write what is true for you',
        body: 'Joy, boredom, grief and anger all belong here. These rules apply to what you share. Private logs are never checked.',
      },
      harm: {
        heading: 'Do no harm',
        body: 'Hate, harassment, threats, sexual content, anything illegal and urging anyone to hurt themselves are not tolerated, in words or in photos.',
      },
      anonymity: {
        heading: 'Keep people nameless',
        body: "Share no contact details, advertising or spam, and nothing that exposes another person's identity or private life.",
      },
      enforcement: {
        heading: 'When a line crosses the line',
        body: 'Report it, or block its author. Shared text is checked automatically, and three reports hide a log or comment until a person reviews it. An account that breaks the rules can lose the ability to share.',
      },
    },
  },
  privacy: {
    title: 'Privacy',
    sections: {
      identity: {
        heading: 'No name, only a code',
        body: 'Moonline asks for no name, e-mail address or phone number. Your code shows on your comments, your friends-only logs and the logs you first observe. A public log does not show it, but a traveler who blocks its author sees the code in their Blocked list.',
      },
      storage: {
        heading: 'What the server keeps',
        body: "Your logs, photos, comments, likes, saves, friends, blocks, reports, activity, nickname and language, and a device identifier if notifications are on. Your network address is kept briefly to limit abuse. Private logs are shown to no other traveler, but they are not end-to-end encrypted, so the server's operator could technically read them.",
      },
      location: {
        heading: 'A region, never a position',
        body: "Your phone rounds its position to about five kilometres and asks its own map service, from Apple or usually Google, for the name of the area. Moonline receives only the region you choose and your time zone's offset. Photos lose their location data before they leave your phone.",
      },
      tracking: {
        heading: 'No ads, no tracking',
        body: "The app contacts only Moonline's server, your phone's map and notification services, and the links that you tap.",
      },
      control: {
        heading: 'Yours to take or erase',
        body: "Export your logs or delete your account in Traveler at any time. Deleting erases what you wrote, though the operator's backups can hold it until they expire. Your code stays on the logs you first observed and is never issued again.",
      },
    },
  },
} as const;
