import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import { MemberPhoto } from '../../src/models/index.js';
import { createTestImage } from '../support/accountFactories.js';
import { createTestMember } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let member;
let client;

beforeEach(async () => {
  member = await createTestMember({ privacy: { showPhoto: true } });
  client = server.createClient(member);
});

function uploadBytes(bytes) {
  return client.put('/me/photo').type('image/jpeg').send(bytes);
}

async function uploadImage(image = createTestImage()) {
  const response = await uploadBytes(await image.jpeg().toBuffer()).expect(200);
  return response.body.photoUrl;
}

function downloadPhoto(photoUrl) {
  return server.createClient().get(new URL(photoUrl).pathname);
}

describe('PUT /me/photo', () => {
  it('stores a square of 512 pixels', async () => {
    const { body } = await downloadPhoto(await uploadImage(createTestImage({ width: 1600, height: 900 })));

    expect(await sharp(body).metadata()).toMatchObject({ format: 'jpeg', width: 512, height: 512 });
  });

  it('strips the metadata', async () => {
    const image = createTestImage().withExif({ IFD3: { GPSLatitude: '51/1 30/1 0/1' } });

    const { body } = await downloadPhoto(await uploadImage(image));

    expect((await sharp(body).metadata()).exif).toBeUndefined();
  });

  it('applies the orientation before stripping it', async () => {
    const whiteLeftHalf = await createTestImage({ width: 300, background: 'white' })
      .extend({ right: 300, background: 'black' })
      .png()
      .toBuffer();
    const quarterTurnClockwise = 6;
    const image = sharp(whiteLeftHalf).withMetadata({ orientation: quarterTurnClockwise });

    const { body } = await downloadPhoto(await uploadImage(image));

    const [topRightRed] = await sharp(body)
      .extract({ left: 500, top: 10, width: 1, height: 1 })
      .raw()
      .toBuffer();
    expect(topRightRed).toBeGreaterThan(240);
  });

  it('withdraws the previous URL', async () => {
    const previousUrl = await uploadImage();

    await uploadImage();

    expect((await downloadPhoto(previousUrl)).status).toBe(404);
  });

  it.each([
    ['an empty body', async () => Buffer.alloc(0)],
    ['text', async () => Buffer.from('not an image')],
    ['an SVG', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['a truncated JPEG', async () => (await createTestImage().jpeg().toBuffer()).subarray(0, 600)],
  ])('refuses %s and keeps the current photo', async (_, createBytes) => {
    const photoUrl = await uploadImage();

    await uploadBytes(await createBytes()).expect(400);

    expect((await downloadPhoto(photoUrl)).status).toBe(200);
  });

  it('refuses a JSON body', async () => {
    const response = await client.put('/me/photo').send({ photo: 'text' });

    expect(response.status).toBe(415);
  });

  it('refuses more than 5 MB', async () => {
    const response = await uploadBytes(Buffer.alloc(5 * 1024 * 1024 + 1));

    expect(response.status).toBe(413);
  });

  it('refuses more than 25 megapixels', async () => {
    const bytes = await createTestImage({ width: 5001, height: 5000 }).jpeg().toBuffer();

    const response = await uploadBytes(bytes).expect(413);

    expect(response.body.reason).toContain('25 megapixels');
  });
});

describe('DELETE /me/photo', () => {
  it('deletes the image and its URL', async () => {
    await uploadImage();

    const response = await client.delete('/me/photo').expect(200);

    expect(response.body.photoUrl).toBeNull();
    expect(await MemberPhoto.findByPk(member.id)).toBeNull();
  });
});

describe("a photo's URL", () => {
  it('can be embedded by a page of another origin', async () => {
    const response = await downloadPhoto(await uploadImage());

    expect(response.headers['cross-origin-resource-policy']).toBe('cross-origin');
  });

  it.each([{ showPhoto: false }, { showOnLeaderboard: false }, { incognito: true }])(
    'is replaced after the privacy change %o',
    async (toggles) => {
      const previousUrl = await uploadImage();

      await client.put('/me/privacy').send(toggles).expect(200);

      expect((await downloadPhoto(previousUrl)).status).toBe(404);
      expect((await downloadPhoto((await client.get('/me')).body.photoUrl)).status).toBe(200);
    },
  );

  it('survives a privacy change that leaves the photo visible', async () => {
    const photoUrl = await uploadImage();

    await client.put('/me/privacy').send({ showRealName: true }).expect(200);

    expect((await downloadPhoto(photoUrl)).status).toBe(200);
  });
});
