import type mn from './mn';

export default {
  newPost: 'New post',
  previousPost: 'Previous post',
  nextPost: 'Next post',
  previousItem: 'Previous photo or video',
  nextItem: 'Next photo or video',
  itemPosition: '{{position}} of {{total}}',
  unnamedAuthor: 'Avdar customer',
  age: {
    now: 'just now',
    minute: '{{value}} min',
    hour: '{{value}} h',
    day: '{{value}} d',
  },
  caption: { more: 'more', less: 'Show less' },
  sound: { turnOn: 'Turn sound on', turnOff: 'Turn sound off' },
  photo: { label: 'Photo', failed: 'This photo did not load.' },
  video: {
    play: 'Play video',
    pause: 'Pause video',
    details: '{{duration}} · {{megabytes}} MB',
    position: 'Video position',
    failed: 'This video did not load.',
  },
  status: {
    processing:
      'Preparing your video. Others will see this post once it is ready.',
    failed:
      'Your video could not be processed. Delete the post and try another file.',
  },
  like: {
    add: 'Like',
    remove: 'Unlike',
    total_one: '{{count}} like',
    total_other: '{{count}} likes',
  },
  share: { action: 'Share', title: 'A post on Avdar', copied: 'Link copied' },
  delete: {
    action: 'Delete post',
    title: 'Delete this post?',
    message: 'Its link will stop working. This cannot be undone.',
    done: 'Post deleted',
  },
  report: {
    action: 'Report post',
    title: 'What is wrong with it?',
    footnote:
      'Our staff will review the post. Its author will not see who reported it.',
    done: 'Thank you. We will review this post.',
    reasons: {
      spam: 'Spam or advertising',
      offensive: 'Offensive or harmful',
      misleading: 'False or a scam',
      other: 'Something else',
    },
  },
  end: {
    loading: 'Loading more posts',
    failed: 'Load more posts',
    none: 'That’s all. Back to the top',
  },
  empty: {
    title: 'No posts yet',
    message: 'Be the first to show what you brought home.',
  },
  unavailable: {
    title: 'This post is not available',
    message: 'It may have been deleted, or the link is incomplete.',
    action: 'See other posts',
  },
} satisfies typeof mn;
