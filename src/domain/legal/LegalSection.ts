export interface LegalSection {
  heading: string;
  body: string;
}
