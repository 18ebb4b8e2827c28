import type { LegalDocument } from './legalDocument';

export const TERMS_OF_USE: LegalDocument = {
  title: 'Terms of use',
  introduction: 'What you record is yours. By using Cuemark you agree to these terms.',
  revisionDate: '7 January 2027',
  sections: [
    {
      heading: 'Recording other people',
      paragraphs: [
        "Many places require everyone's consent before a conversation is recorded. You are responsible for getting it, and for having the right to keep the details of your clients. Don't use Cuemark to record people secretly or to break the law.",
      ],
    },
    {
      heading: 'Your content',
      paragraphs: [
        'You keep all rights to your recordings, notes and files. You allow us to store and process them only to provide the features that you use.',
        "A recording or file that isn't backed up exists only on your phone, and we can't recover it if the phone is lost. Export what you can't afford to lose.",
      ],
    },
    {
      heading: 'AI results',
      paragraphs: [
        'Transcripts, summaries, suggestions and answers can be wrong or incomplete. Use their timestamps to check anything important against the recording. They are not legal, medical or financial advice.',
      ],
    },
    {
      heading: 'Free and paid features',
      paragraphs: [
        'Recording, playback, editing, importing, clients and products are free. Transcription, analysis, the Assistant and comics need a plan or a pack.',
        'A transcription uses one minute of credit for each minute of audio, rounded up. The minutes are returned if processing fails. When a plan ends, your notes and their AI results stay available.',
      ],
    },
    {
      heading: 'Subscriptions',
      paragraphs: [
        "A plan renews at the price shown until you cancel it in your App Store or Google Play account. Refunds follow the store's rules. Deleting the app or your Cuemark account doesn't cancel a subscription.",
      ],
    },
    {
      heading: 'Organisations',
      paragraphs: [
        "An organisation's admins and managers decide who belongs to it and who works on each client. What you add to an organisation, or buy for it, stays with it when you leave.",
      ],
    },
    {
      heading: 'Fair use',
      paragraphs: [
        'Each plan has limits on cloud storage and AI use, which Me shows under Usage. Reaching one never deletes anything.',
        "Don't try to reach other people's data, get around payment or disrupt the service. We may suspend an account that does.",
      ],
    },
    {
      heading: 'Our responsibility',
      paragraphs: [
        'Cuemark is provided as it is, and its online features may sometimes be unavailable. As far as the law allows, we are not liable for indirect losses. Nothing here limits your rights as a consumer.',
      ],
    },
    {
      heading: 'Changes',
      paragraphs: [
        'When these terms change, the new version and its date appear on this page. You can stop using Cuemark and delete your account at any time.',
      ],
    },
  ],
};
