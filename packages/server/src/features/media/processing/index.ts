export { inspectVideo } from './inspectVideo';
export {
  TRANSCODE_TIMEOUT_SECONDS,
  writePoster,
  writeRenditions,
} from './transcodeVideo';
export { writeImage } from './writeImage';
