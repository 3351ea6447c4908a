export * from './userText';
export * from './searchText';
