export const ANGER_NOTES = [
  'Snapped at Sam over the dishes.',
  'Every sound in the office is too loud.',
  'Meeting ran over again and I nearly walked out.',
  'Cried in the car, no idea why.',
  'Short with Mum on the phone. Will call back tomorrow.',
  'Slept badly and everything feels like too much.',
  'Train cancelled. Far angrier than it deserved.',
  'Cancelled dinner, could not face people.',
];

export const HAPPINESS_NOTES = [
  'Long walk by the river before work.',
  'Coffee with Priya, laughed a lot.',
  'Finished the presentation and it went well.',
  'Slept eight hours. Feel like myself again.',
  'Swam 30 lengths.',
  'Cooked properly for the first time this week.',
  'Sun on the balcony and a good book.',
  'Café with Zoë after the market.',
];

export const HARD_DAY_NOTES = [
  'Foggy all day. Read the same email four times and left early.',
  'Woke at 3 and lay there. Heat pad and toast for dinner.',
  'Argued about nothing, then felt awful. Told Sam it is that week.',
  'Worked from home. A bath and an early night helped a little.',
];

export const ORDINARY_DAY_NOTES = [
  'Clear head today. Got through the whole list and went for a run.',
  'Quiet day. Yoga in the evening, in bed by ten.',
  'Skipped the afternoon coffee to see if sleep improves.',
  'Lunch outside with the team. Plenty of energy.',
];
