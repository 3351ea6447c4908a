export * from './crisisLines';
export * from './supportPlan';
