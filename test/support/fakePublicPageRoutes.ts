import { randomUUID } from 'node:crypto';

function createAddress() {
  const slug = randomUUID();
  return { slug, url: `https://daymark.test/public-trip/${slug}` };
}

/** Gives the fake server a page for `tripId`, and returns the object that its routes change. */
export function addPublicPageRoutes(server, tripId: string, hidden = {}) {
  const page = {
    tripId,
    ...createAddress(),
    isEnabled: true,
    hasZones: true,
    anonymous: false,
    hidden: {
      zones: [],
      visibleLines: [],
      isMostlyHidden: false,
      publishedDayCount: 0,
      pendingDayCount: 1,
      hiddenPhotoCount: 0,
      hiddenNoteCount: 0,
      withheldDayNumber: null,
      ...hidden,
    },
  };
  server.routes['GET /trips/{id}/public-page'] = () => ({ ...page });
  server.routes['PATCH /trips/{id}/public-page'] = ({ body }) => {
    for (const name of ['isEnabled', 'hasZones', 'anonymous'])
      page[name] = body[name] ?? page[name];
    if (body.revokedSlug === page.slug) Object.assign(page, createAddress());
    return { ...page };
  };
  return page;
}
