import { html, raw } from 'hono/html';

import { PAGE_STYLES } from './styles';

/** The result of the `html` template tag, which escapes every interpolated string. */
export type Html = ReturnType<typeof html>;

const LOGO = html`<svg width="44" height="44" viewBox="10 10 100 100" aria-hidden="true">
  <rect x="19" y="28" width="43" height="11" rx="3" fill="#F4A261" />
  <path d="M21 42h39v37a3 3 0 0 1-3 3H24a3 3 0 0 1-3-3z" fill="#F4A261" />
  <rect x="32.5" y="50" width="16" height="5" rx="2.5" fill="#4B3A34" />
  <rect x="67" y="41" width="32" height="17" rx="3" fill="#E0773A" />
  <rect x="77" y="46" width="12" height="4.5" rx="2.25" fill="#4B3A34" />
  <rect x="63.5" y="61" width="35.5" height="21" rx="3" fill="#FFF8EE" />
  <rect x="75" y="67" width="12.5" height="4.5" rx="2.25" fill="#4B3A34" />
  <rect x="14" y="85" width="92" height="8" rx="4" fill="#FFF8EE" />
</svg>`;

export function renderLayout(page: { title: string; head?: Html; content: Html }): Html {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${page.title} · Studshelf</title>
        ${page.head}
        <style>
          ${raw(PAGE_STYLES)}
        </style>
      </head>
      <body>
        <header><div>${LOGO} Studshelf</div></header>
        <main>${page.content}</main>
        <footer>
          <nav>
            <a href="/privacy">Privacy</a>
            <a href="/rules">Community rules</a>
            <a href="/delete-account">Delete account</a>
          </nav>
          <p>
            LEGO® is a trademark of the LEGO Group, which does not sponsor or endorse Studshelf.
          </p>
        </footer>
      </body>
    </html>`;
}

export function renderSupportContact(supportEmail: string | undefined): Html {
  return supportEmail
    ? html`<a href="mailto:${supportEmail}">${supportEmail}</a>`
    : html`the support address on the app's store page`;
}
