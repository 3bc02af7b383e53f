import path from 'node:path';

export const WEBSITE_DIRECTORY = path.resolve('.data/test/website');
// Kept between runs, so the demo pictures are rendered once.
export const DEMO_MEDIA_DIRECTORY = path.resolve('.data/test/media');
