export const legal = {
  summary:
    'Ondol gives general information and doesn’t replace professional advice. An accurate diagnosis needs an evaluation in person.',
  runBy: 'Ondol is run by {{name}}. Questions are welcome on {{phone}}.',
  disclaimer: {
    title: 'Disclaimer',
    parts: {
      general: {
        heading: 'General information',
        text: 'What you read in Ondol is general. It doesn’t replace the advice of a doctor, pharmacist or counselor who knows you. Don’t start, stop or change a treatment because of it.'
      },
      checkups: {
        heading: 'A checkup is not a diagnosis',
        text: 'A score can suggest that a conversation would help. It can also miss a problem or point to one that isn’t there. An accurate diagnosis needs an evaluation in person.'
      },
      emergencies: {
        heading: 'Not for emergencies',
        text: 'Nobody watches your diary or answers, and chat is answered only in working hours. If you or someone else is in danger, use Get help now to call the crisis line or the emergency number.'
      },
      reminders: {
        heading: 'Reminders and posts',
        text: 'A phone can delay or silence a reminder, so don’t rely on it alone. Challenge posts are other residents’ own experiences, not the center’s advice.'
      }
    }
  },
  privacy: {
    title: 'Privacy notice',
    parts: {
      kept: {
        heading: 'What is kept',
        text: 'Your name, e-mail and settings, and what you add: diary, checkup results, safety plan, medicines and doses, chat, posts, cheers, reports, blocks and call-back requests. The center also logs what its staff do, without content.'
      },
      yours: {
        heading: 'What only you can open',
        text: 'In the app, nobody else can open your diary, safety plan, medicines or doses. Checkup results are the same, unless you choose to share them with your own counselor.'
      },
      others: {
        heading: 'What others can see',
        text: 'Staff see your name, e-mail, case status, and any call-back or deletion request. Your counselor reads your chat, and so does one who takes over your case. Residents and staff see your posts under an alias only. Staff see reports, and the author never learns who made one.'
      },
      where: {
        heading: 'Where it is kept',
        text: 'On this phone, encrypted, and on Google’s Firebase servers, which host it for the center. It is encrypted on the way and in storage, but not end to end: Google and the people who administer the center’s database could technically read it.'
      },
      nobody: {
        heading: 'Never sold or shared',
        text: 'Nothing goes to advertisers, analytics services or any other third party. Mail and notifications never mention your health.'
      },
      rights: {
        heading: 'Taking it with you, or erasing it',
        text: 'Under Account you can export everything or request deletion. Deletion clears this phone at once and the server within 30 days. If the center keeps backups, a copy stays in them until they expire.'
      }
    }
  }
};
