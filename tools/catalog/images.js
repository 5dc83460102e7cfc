import { readFile } from 'node:fs/promises';

import sharp from 'sharp';

import { CatalogError } from './CatalogError.js';

export const UNREADABLE_PHOTO_MESSAGE =
  'This photo is damaged or is not a picture. Export it again as a JPEG.';

const MAX_PHOTO_PIXELS = 1200;
const PHOTO_QUALITY = 82;
const THUMBNAIL_PIXELS = 224;
const THUMBNAIL_QUALITY = 84;
const JPEG_END_MARKER = Buffer.from([0xff, 0xd9]);

// sharp's default, failOn 'warning', rejects the harmless irregularities of many phone cameras.
function openImage(bytes) {
  return sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
}

function hasJpegEndMarker(bytes) {
  return bytes.subarray(-JPEG_END_MARKER.length).equals(JPEG_END_MARKER);
}

/** Reads the header, and decodes the pixels (which is slow) only if `bytes` may be truncated. */
export async function isReadableImage(bytes) {
  try {
    const image = openImage(bytes);
    await (hasJpegEndMarker(bytes) ? image.metadata() : image.resize(8).raw().toBuffer());
    return true;
  } catch {
    return false;
  }
}

async function isPublishableJpeg(bytes) {
  const { format, space, width, height, exif, icc, iptc, xmp } = await openImage(bytes).metadata();
  return (
    format === 'jpeg' &&
    space === 'srgb' &&
    Math.max(width, height) <= MAX_PHOTO_PIXELS &&
    !(exif || icc || iptc || xmp) &&
    hasJpegEndMarker(bytes)
  );
}

async function convertPhoto(photo, convertBytes) {
  const bytes = await readFile(photo.filePath);
  try {
    return await convertBytes(bytes);
  } catch (error) {
    throw new CatalogError(`${photo.fileName}: ${UNREADABLE_PHOTO_MESSAGE}`, { cause: error });
  }
}

/** Returns an upright, downsized JPEG without metadata. One that already is, is not re-encoded. */
export function encodePhoto(photo) {
  return convertPhoto(photo, async (bytes) => {
    if (await isPublishableJpeg(bytes)) return bytes;
    return openImage(bytes)
      .resize(MAX_PHOTO_PIXELS, MAX_PHOTO_PIXELS, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: PHOTO_QUALITY })
      .toBuffer();
  });
}

export function encodeThumbnail(photo) {
  return convertPhoto(photo, (bytes) =>
    openImage(bytes)
      .resize(THUMBNAIL_PIXELS, THUMBNAIL_PIXELS)
      .flatten({ background: 'white' })
      .webp({ quality: THUMBNAIL_QUALITY, smartSubsample: true })
      .toBuffer(),
  );
}
