import { MB } from '../bytes';

export const MAX_IMAGE_MEGABYTES = 15;
export const MAX_IMAGE_BYTES = MAX_IMAGE_MEGABYTES * MB;
/** Above a 108-megapixel phone camera. A small file can claim far more. */
export const MAX_IMAGE_PIXELS = 120_000_000;
/** The longer side of a stored image. */
export const STORED_IMAGE_SIDE = 1920;

export const MAX_VIDEO_MEGABYTES = 100;
export const MAX_VIDEO_BYTES = MAX_VIDEO_MEGABYTES * MB;
export const MAX_VIDEO_SECONDS = 60;
/** A camera that is told to stop at the limit stops a few frames later. */
export const VIDEO_GRACE_SECONDS = 0.5;

/** In one server process. Each video takes a process of its own, with its memory. */
export const VIDEOS_CLEANED_AT_ONCE = 3;
/** Each image takes one of Node's four threads, which also read and write every file. */
export const IMAGES_CLEANED_AT_ONCE = 3;
export const MAX_CLEANING_SECONDS = 60;

export const UPLOADS_PER_DAY = 100;
export const UPLOAD_BYTES_PER_DAY = 1024 * MB;
export const UNATTACHED_MEDIA_HOURS = 24;
export const MEDIA_LINK_MINUTES = 60;
