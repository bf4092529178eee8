import { insertTraveller } from '../../bench/data/travellers';
import { encodeLine } from '../api/entities';
import { createImage } from '../images';
import { withCappedStack } from './cappedStack';
import { createPhotoRequest, createRouteRequest, prepareClosureRequest } from './requests';

/** Fills a quota by adding copies of the table's only row, each with a new id. */
const copyRow = (table: string) => `
  INSERT INTO ${table}
  SELECT (jsonb_populate_record(original, jsonb_build_object('id', gen_random_uuid()))).*
  FROM ${table} AS original, generate_series(1, $1::int)
  ${table === 'routes' ? 'WHERE owner_id IS NOT NULL' : ''}`;

const createPhoto = ({ owner, image }) => createPhotoRequest(owner, image);
const createRoute = ({ owner }) => createRouteRequest([encodeLine(owner)]);
const createClosure = ({ http, owner, image }) => prepareClosureRequest(http, owner, image);

test.each([
  ['50,000 photos', createPhoto, copyRow('photos'), 50_000 - 2],
  ['2,000 routes', createRoute, copyRow('routes'), 2000 - 2],
  [
    '20 million route points',
    createRoute,
    'UPDATE route_point_counts SET point_count = $1',
    2e7 - 2,
  ],
  ['200 closures', createClosure, copyRow('closures'), 200 - 2],
])('an account may store %s and no more', (name, createRequest, fillQuota, fillCount) =>
  withCappedStack(name, async (send, { database, http }) => {
    const [owner, image] = await Promise.all([insertTraveller(database), createImage('jpeg')]);
    async function sendUpload() {
      const [requestLine, body] = await createRequest({ http, owner, image });
      return send({ requestLine, token: owner.token, body });
    }
    await sendUpload();
    await database.query(fillQuota, [fillCount]);

    expect([await sendUpload(), await sendUpload()]).toEqual(['ok', 'quota_exceeded']);
  }),
);
