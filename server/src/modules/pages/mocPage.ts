import { html } from 'hono/html';

import type { MocOverview } from '../gallery/mocOverview';
import { type Html, renderLayout } from './layout';

function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}

/** `publicUrl` makes the link preview's image address absolute, as Open Graph requires. */
export function renderMocPage(moc: MocOverview, publicUrl: string): Html {
  const [coverPhoto, ...otherPhotos] = moc.photos;
  const facts = [
    moc.partCount > 0 && formatCount(moc.partCount, 'part'),
    moc.instructions.length > 0 && 'Instructions in the app',
  ].filter((fact) => fact !== false);

  return renderLayout({
    title: moc.title,
    head: html`
      <meta property="og:site_name" content="Studshelf" />
      <meta property="og:title" content="${moc.title}" />
      <meta property="og:description" content="A MOC by ${moc.builderName}" />
      <meta property="og:image" content="${publicUrl}/media/${coverPhoto?.storageKey}" />
    `,
    content: html`
      <img
        src="/media/${coverPhoto?.storageKey}"
        width="${coverPhoto?.width}"
        height="${coverPhoto?.height}"
        alt="${moc.title}"
      />
      <h1>${moc.title}</h1>
      <p>by <strong>${moc.builderName}</strong>${facts.map((fact) => ` · ${fact}`)}</p>
      <a class="button" href="studshelf://mocs/${moc.id}">Open in Studshelf</a>
      <p class="description">${moc.description}</p>
      <div class="photos">
        ${otherPhotos.map(
          ({ storageKey }, index) =>
            html`<a href="/media/${storageKey}">
              <img
                src="/media/${storageKey}?size=thumbnail"
                alt="Photo ${index + 2}"
                loading="lazy"
              />
            </a>`,
        )}
      </div>
    `,
  });
}

export function renderMocUnavailablePage(): Html {
  return renderLayout({
    title: 'Not available',
    content: html`
      <h1>This MOC is not available</h1>
      <p>Its builder may have made it private or deleted it.</p>
      <a class="button" href="studshelf://gallery">Browse the gallery in Studshelf</a>
    `,
  });
}
