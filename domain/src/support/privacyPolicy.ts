import type { LegalDocument } from './legalDocument';

export const PRIVACY_POLICY: LegalDocument = {
  title: 'Privacy policy',
  introduction:
    'Without an account, your recordings stay on your phone. With one, they are backed up for you alone, unless you turn that off.',
  revisionDate: '8 January 2027',
  sections: [
    {
      heading: 'Without an account',
      paragraphs: [
        "Notes, recordings, clients and products are stored on this phone, and Cuemark sends none of them to its servers. Your phone's own backup may include them. Uninstalling the app deletes them.",
      ],
    },
    {
      heading: 'With an account',
      paragraphs: [
        'We keep your e-mail address to sign you in, and write to it only to send your sign-in codes.',
        'The text of your notes, clients, follow-ups, tasks, products, Skills, vocabulary and business card is synced to our servers so that it reaches your other devices. That includes what was on this phone when you signed in.',
        "Your recordings, photos and documents, and your business card's photo, are backed up to our servers on Wi-Fi. No other user can open them unless you share them. You can turn backup off when you sign in or later in Me, which keeps the copies already made. Keeping a note on this phone only removes its files from our servers.",
        'If you signed in before Cuemark had backup, we ask you once, and back up nothing unless you agree.',
        "With or without backup, a note's files are uploaded when you ask for AI on it, or when it belongs to an organisation. With an AI plan, the text of uploaded documents and photos is read so that you can search it.",
        'Two settings, both off at first, ask for AI on your behalf. "Live transcript" sends audio while you record; if the note is never processed or backed up, that audio and its text are deleted after about 7 days. "Process automatically" sends each new recording of the types that you choose.',
      ],
    },
    {
      heading: 'AI features',
      paragraphs: [
        'Transcripts, summaries and Assistant answers are made on servers that we run, with open models. Your content is not sent to an AI vendor and is not used to train models.',
        'Speakers are told apart within one recording. Nobody is recognised by voice across recordings. Your questions to the Assistant and its answers are kept in your account.',
      ],
    },
    {
      heading: 'Organisations',
      paragraphs: [
        'Private notes and personal clients are never visible to an organisation, its managers or its admins.',
        "Every member can read the notes and products in an organisation, and see your name, e-mail address and role. A note moved there can't be made private again. A comment can be read, with your name, by those who can read its note or client.",
        "An organisation's client is visible to its assignee, their managers and the admins, and to every member while it is in the pool. Managers also see how many of the organisation's clients, follow-ups and recorded minutes are yours.",
        'A member who enters the name, phone number or e-mail address of your client is told that you hold them, and nothing else. Every member can see what your shared notes have used of the shared minutes.',
      ],
    },
    {
      heading: 'Purchases',
      paragraphs: [
        'The App Store or Google Play takes the payment, and we never see your card. We keep the purchase reference, your plan and the history of your AI minutes.',
      ],
    },
    {
      heading: 'Permissions',
      paragraphs: [
        'The microphone is used only while you record. The camera, photos, files, contacts and calendar are used only for what you choose to add. Bluetooth copies recordings from your recorder card or watch; older Android versions ask for location to allow that, and Cuemark never reads your position. Notifications show a running recording, your reminders and notes that are ready.',
      ],
    },
    {
      heading: 'Reports, logs and limits',
      paragraphs: [
        'If you report something that AI wrote, we can read it and your comment for 90 days. Your phone keeps a short log of errors, without your content, which reaches us only if you share it.',
        'Our servers log requests and failures with your account id and network address, and count your storage, AI use and sign-in attempts to prevent abuse.',
      ],
    },
    {
      heading: 'Who else handles your data',
      paragraphs: [
        "Sign-in, the database and processing run on Google's Firebase, and a mail service delivers your codes. Data is encrypted in transit, but not end to end. Cuemark has no advertising and no analytics, and we don't sell your data.",
      ],
    },
    {
      heading: 'Exporting and deleting',
      paragraphs: [
        'A deleted note stays in the trash for 30 days. Then it is removed, with its audio, from your phone and our servers. Our own backups keep deleted data for up to 30 days more.',
        'In Me, "Export everything" gives you a copy of your data, and "Delete account" removes your account and its private data from our servers, and from each of your devices when it next connects. For that we keep only its random identifier and the date. Signing out keeps your data on this phone, hidden until you sign in again.',
      ],
    },
    {
      heading: 'Questions',
      paragraphs: ["Write to the support address on Cuemark's page in the App Store or Google Play."],
    },
  ],
};
