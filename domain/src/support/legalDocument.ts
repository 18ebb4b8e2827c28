/** Shown in the app and served as a public web page. */
export interface LegalDocument {
  title: string;
  introduction: string;
  revisionDate: string;
  sections: { heading: string; paragraphs: string[] }[];
}
