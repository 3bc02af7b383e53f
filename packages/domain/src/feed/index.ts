export * from './characters';
export * from './errors';
export * from './media';
export * from './newPost';
export * from './post';
