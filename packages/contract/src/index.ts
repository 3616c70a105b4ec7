export * from './schemas/capabilities';
