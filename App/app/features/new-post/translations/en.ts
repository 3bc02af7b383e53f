import type mn from './mn';

export default {
  publish: 'Publish',
  published: 'Post published',
  offline: 'You can publish once you are back online. Your draft is saved.',
  mode: { label: 'Kind of post', media: 'Photo, video', text: 'Text only' },
  library: { choose: 'Choose photos or videos', addMore: 'Add more' },
  camera: { image: 'Take photo', video: 'Record video' },
  limits:
    'Up to {{maxCount}} files. Photos up to {{imageMegabytes}} MB; videos up to {{maxSeconds}} seconds and {{videoMegabytes}} MB.',
  picker: {
    libraryDenied:
      'Avdar needs access to your photos to add them to a post. You can allow it in Settings.',
    cameraDenied:
      'Avdar needs the camera to take a photo or video. Allow it in Settings, or choose from your library.',
    libraryUnavailable: 'Your photos could not be opened. Try again.',
    cameraUnavailable: 'The camera is not available. Choose from your library.',
    tooMany:
      'A post holds {{maxCount}} photos or videos, so the rest were left out.',
    openSettings: 'Open Settings',
  },
  item: {
    image: 'Photo {{position}}',
    video: 'Video {{position}}',
    uploading: 'Uploading {{name}}',
    remove: 'Remove {{name}}',
    pickAgain: 'This file was not saved. Remove it and choose it again.',
  },
  caption: { label: 'Caption', placeholder: 'Say something about it' },
  text: { label: 'Post text', placeholder: 'What’s on your mind?' },
  tooLong: 'Too long: {{length}} of {{maxLength}} characters',
  background: {
    title: 'Background',
    required: 'Choose a background colour to publish.',
    colors: {
      orange: 'Orange',
      red: 'Red',
      purple: 'Purple',
      blue: 'Blue',
      teal: 'Teal',
      green: 'Green',
      yellow: 'Yellow',
      charcoal: 'Charcoal',
    },
  },
  discard: { action: 'Discard draft', title: 'Discard this draft?' },
  errors: {
    MEDIA_NOT_FOUND: 'This upload has expired. Send it again.',
    MEDIA_ALREADY_PUBLISHED:
      'Some of these files are already in a post of yours. Check the feed.',
    IMAGE_TOO_LARGE: 'A photo can be at most {{maxMegabytes}} MB.',
    VIDEO_TOO_LARGE: 'A video can be at most {{maxMegabytes}} MB.',
    VIDEO_TOO_LONG:
      'A video can be at most {{maxSeconds}} seconds long. Trim it and add it again.',
    TOO_MANY_PIXELS: 'The resolution is too high. Choose a smaller version.',
    UNSUPPORTED_MEDIA:
      'This format is not supported. Use JPEG, PNG or WebP for photos, and MP4, MOV or WebM for videos.',
    MEDIA_UNREADABLE:
      'This file is damaged or cannot be played. Choose another.',
    MEDIA_STORAGE_UNAVAILABLE:
      'We cannot store files right now. Try again later.',
    VIDEO_PROCESSING_UNAVAILABLE:
      'Videos cannot be posted right now: FFmpeg is missing on the server. Photos still work.',
  },
} satisfies typeof mn;
