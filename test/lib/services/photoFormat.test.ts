import { encodePhotos } from '@/lib/services/photoFormat';

test('a picture that cannot be read does not stop the ones after it', async () => {
  const encodePhoto = async (byte) =>
    byte === 0 ? Promise.reject(new Error()) : Uint8Array.of(byte);

  expect(await encodePhotos([0, 1], encodePhoto)).toMatchObject({
    photos: [Uint8Array.of(1)],
    unreadableCount: 1,
  });
});
