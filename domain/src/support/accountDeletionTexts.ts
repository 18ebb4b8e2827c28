/** Shown before the deletion, in the app and on the public web page. */
export const ACCOUNT_DELETION_PARAGRAPHS = [
  "Your private notes, recordings, clients, products and unused AI minutes are erased from all your devices and our servers. This can't be undone, so export anything you want to keep first.",
  'A subscription keeps renewing until you cancel it in the App Store or Google Play.',
];
