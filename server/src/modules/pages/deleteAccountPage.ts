import { html } from 'hono/html';
import { z } from 'zod';

import { signInRequestSchema } from '../auth/schemas';
import { type Html, renderLayout, renderSupportContact } from './layout';

export const deleteAccountFormSchema = signInRequestSchema.extend({
  confirmation: z.literal('on'),
});

interface DeleteAccountForm {
  supportEmail: string | undefined;
  email?: string;
  errorMessage?: string;
}

export function renderDeleteAccountPage(form: DeleteAccountForm): Html {
  return renderLayout({
    title: 'Delete your account',
    content: html`
      <h1>Delete your account</h1>
      <p>
        This removes your copies, wishlist, MOCs, photos and instructions from Studshelf, and from
        your phones when they next connect. To keep a list of your collection, export it in the app
        first.
      </p>
      <form method="post">
        ${form.errorMessage && html`<p role="alert">${form.errorMessage}</p>`}
        <label>
          Email
          <input type="email" name="email" value="${form.email}" autocomplete="username" required />
        </label>
        <label>
          Password
          <input type="password" name="password" autocomplete="current-password" required />
        </label>
        <label class="checkbox">
          <input type="checkbox" name="confirmation" required />
          I understand that this can't be undone
        </label>
        <button class="button danger">Delete my account</button>
      </form>
      <p>Forgotten your password? Write to ${renderSupportContact(form.supportEmail)}.</p>
    `,
  });
}

export function renderAccountDeletedPage(): Html {
  return renderLayout({
    title: 'Account deleted',
    content: html`
      <h1>Your account is deleted</h1>
      <p>
        Your copies, wishlist, MOCs and photos have been removed. Thank you for using Studshelf.
      </p>
    `,
  });
}
