export * from './validateTreatment';
