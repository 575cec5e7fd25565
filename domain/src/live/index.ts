export * from './lists';
export * from './messages';
export * from './notices';
export * from './patching';
export * from './positions';
export * from './reads';
export * from './refreshing';
