import { html } from 'hono/html';

import { type Html, renderLayout, renderSupportContact } from './layout';

export function renderPrivacyPage(supportEmail: string | undefined): Html {
  return renderLayout({
    title: 'Privacy policy',
    content: html`
      <h1>Privacy policy</h1>
      <p>
        Studshelf keeps what it needs to look after your collection. It shows no adverts, does not
        track you and does not sell your data. Browsing and scanning need no account.
      </p>

      <h2>What we store</h2>
      <ul>
        <li>
          <strong>Your account:</strong> email address, display name, currency and a hash of your
          password.
        </li>
        <li>
          <strong>Your records:</strong> copies, wishlist and MOCs, with their photos and
          instructions.
        </li>
        <li>
          <strong>Community actions:</strong> the reports you send, the builders you block and when
          you accepted the rules.
        </li>
        <li>
          <strong>Technical data:</strong> request logs, and your IP address for a short time to
          limit sign-in attempts.
        </li>
      </ul>
      <p>
        Location and all other metadata are removed from photos before they are stored. PDF files
        are stored as you upload them. The scanner reads codes on your phone and uploads no
        pictures.
      </p>

      <h2>What other people see</h2>
      <p>
        Only the MOCs that you publish, with your display name. Unpublishing removes a MOC and its
        files from public view at once. If you choose to share a sale price, it counts towards that
        item's value range without your name.
      </p>

      <h2>Other services</h2>
      <p>
        Crash reports go to Sentry with your account's ID, and never with your email address, notes
        or photos. Catalogue pictures load from Rebrickable, which sees your IP address as any
        website does.
      </p>

      <h2>Your choices</h2>
      <p>
        You can export your collection from the app at any time. Deleting your account, in the app
        or
        <a href="/delete-account">on this site</a>, removes your records, files and sign-in details.
        We keep only the account's random ID, so that your other devices erase their copy too.
        Backups hold deleted data until they are replaced.
      </p>

      <h2>Contact</h2>
      <p>For any question about your data, write to ${renderSupportContact(supportEmail)}.</p>
    `,
  });
}
