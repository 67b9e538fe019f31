import { READING_LIMITS } from '@defray/core';
import sharp, { type Sharp } from 'sharp';
import { Unreadable } from '../../platform/unreadable';

const WORKING_PIXELS = 5_000_000;

sharp.cache(false);

/** Upright, and no larger than reading or showing it needs. */
export async function openPhoto(bytes: Uint8Array): Promise<Sharp> {
  const photo = sharp(bytes, { limitInputPixels: false, failOn: 'truncated', autoOrient: true });
  const { width, height } = (await photo.metadata()).autoOrient;
  if (width * height > READING_LIMITS.megapixels * 1e6)
    throw new Unreadable(`The picture has more than ${READING_LIMITS.megapixels} megapixels`, {
      reason: 'too_many_pixels',
    });
  const scale = Math.min(1, Math.sqrt(WORKING_PIXELS / (width * height)));
  return photo.resize(Math.ceil(width * scale)).flatten({ background: 'white' });
}
