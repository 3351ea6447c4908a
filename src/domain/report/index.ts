export * from './pageSize';
export * from './report';
export * from './reportSpans';
