export * from './accounts';
export * from './blocks';
export * from './conversations';
export * from './interests';
export * from './media';
export * from './moderation';
export * from './startups';
export * from './updates';
