import { html } from 'hono/html';

import { type Html, renderLayout, renderSupportContact } from './layout';

export function renderRulesPage(supportEmail: string | undefined): Html {
  return renderLayout({
    title: 'Community rules',
    content: html`
      <h1>Community rules</h1>
      <p>
        The gallery is open to everyone, so there is no tolerance for objectionable content or
        abuse.
      </p>

      <h2>When you publish</h2>
      <ul>
        <li>
          <strong>Share your own work.</strong> Publish only designs, photos and instructions that
          you made or have permission to share.
        </li>
        <li>
          <strong>Keep it suitable for all ages.</strong> No sexual, hateful, graphic or illegal
          content.
        </li>
        <li><strong>Be kind.</strong> Don't harass anyone or reveal their personal details.</li>
        <li><strong>No spam.</strong> No adverts, scams or misleading titles.</li>
      </ul>

      <h2>If you see something wrong</h2>
      <p>
        Open the MOC in the app and choose <strong>Report this MOC</strong>. The builder is not told
        who reported it. You can also block a builder, which hides all their MOCs from you.
      </p>

      <h2>What happens next</h2>
      <p>
        We review every report. A MOC that breaks the rules is taken down and cannot be published
        again, and its builder may be suspended.
      </p>

      <h2>Support</h2>
      <p>
        To ask for help, report a copyright problem or appeal, write to
        ${renderSupportContact(supportEmail)}.
      </p>
    `,
  });
}
