// The single import of an acceptance test.
export * from './appActions';
export * from './appLifecycle';
export * from './appQueries';
export * from './households';
export * from './phoneInspection';
