import type { LegalDocument } from '@cuemark/domain';
import escapeHtml from 'escape-html';

/** Markup that `html` inserts without escaping. */
export interface Html {
  markup: string;
}

/** A template tag that escapes every string value. */
export function html(strings: TemplateStringsArray, ...values: (string | Html | Html[])[]): Html {
  const parts = values.map((value) =>
    [value]
      .flat()
      .map((part) => (typeof part === 'string' ? escapeHtml(part) : part.markup))
      .join(''),
  );
  return { markup: String.raw({ raw: strings }, ...parts) };
}

// The colours are those of LOOK.md.
const STYLE_SHEET: Html = {
  markup: `
    :root { color-scheme: light dark; --background: #F8F4EB; --surface: #FFFDF8; --text: #231E17; --secondary: #564E42; --accent: #17636B; --error: #A82A24; }
    @media (prefers-color-scheme: dark) {
      :root { --background: #181511; --surface: #231F1A; --text: #F3ECDF; --secondary: #C6BCAB; --accent: #79C6CB; --error: #F59C90; }
    }
    body { max-width: 40rem; margin: auto; padding: 20px; background: var(--background); color: var(--text); font: 15px/22px system-ui, sans-serif; overflow-wrap: anywhere; }
    h1 { font: 500 32px/38px Georgia, serif; }
    h2 { margin: 24px 0 0; font-size: 17px; }
    p { color: var(--secondary); font: 17px/28px Georgia, serif; }
    nav a { display: inline-block; padding: 13px 20px 13px 0; color: var(--accent); }
    label { font-weight: 600; }
    input, button { box-sizing: border-box; width: 100%; min-height: 48px; margin: 8px 0; padding: 0 12px; border-radius: 10px; font: 17px system-ui, sans-serif; }
    input { border: 1px solid var(--secondary); background: var(--surface); }
    button { border: 0; background: var(--accent); color: var(--background); font-weight: 600; }
    button.destructive { background: var(--error); }
    [role=alert] { color: var(--error); font: inherit; outline: 0; }
  `,
};

export const renderParagraphs = (paragraphs: string[]) =>
  paragraphs.map((paragraph) => html`<p>${paragraph}</p>`);

export function renderPage(title: string, body: Html): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} – Cuemark</title>
        <style>
          ${STYLE_SHEET}
        </style>
      </head>
      <body>
        <header><strong>Cuemark</strong></header>
        <main>
          <h1>${title}</h1>
          ${body}
        </main>
        <nav>
          <a href="privacy">Privacy policy</a><a href="terms">Terms of use</a
          ><a href="delete-account">Delete account</a>
        </nav>
      </body>
    </html>`.markup;
}

export function renderLegalPage({ title, introduction, revisionDate, sections }: LegalDocument): string {
  const content = sections.map(
    ({ heading, paragraphs }) =>
      html`<h2>${heading}</h2>
        ${renderParagraphs(paragraphs)}`,
  );
  return renderPage(
    title,
    html`<p>${introduction}</p>
      <small>Last revised ${revisionDate}</small>${content}`,
  );
}
