import * as v from 'valibot';
import { SCENARIO_NAMES } from './scenarios';
import type { DiaryOverrides } from './scenarios/createDiary';

const booleanSchema = v.pipe(
  v.picklist(['true', 'false']),
  v.transform(text => text === 'true'),
);
const numberSchema = v.pipe(v.string(), v.transform(Number), v.number());

const querySchema = v.partial(
  v.object({
    /** Replaces the saved data. `fresh` is a new install, and `corrupt` and `newerSchema` are databases that do not open. */
    scenario: v.picklist([
      ...SCENARIO_NAMES,
      'fresh',
      'corrupt',
      'newerSchema',
    ]),
    seed: numberSchema,
    /** JSON: tables and settings that replace those of the scenario. */
    diary: v.pipe(
      v.string(),
      v.transform(text => JSON.parse(text) as DiaryOverrides),
    ),
    /** The local date and time at launch, such as `2027-03-21T14:05`. */
    now: v.pipe(v.string(), v.isoDateTime()),
    locale: v.string(),
    notifications: v.picklist(['granted', 'denied', 'notDetermined']),
    /** The outcome of the app lock's prompt. */
    unlock: v.picklist([
      'authenticated',
      'cancelled',
      'failed',
      'unavailable',
      'biometricsRequired',
    ]),
    fontScale: numberSchema,
    screenReader: booleanSchema,
    reduceMotion: booleanSchema,
    /** False keeps the preview from writing to IndexedDB, for benchmarks. */
    save: booleanSchema,
    /** Shows or hides the control panel at any window width. */
    panel: booleanSchema,
  }),
);

export type PreviewQuery = v.InferOutput<typeof querySchema>;

/** The parameters that apply once. A reload must not replace the data again. */
const ONE_TIME_PARAMETERS = ['scenario', 'seed', 'diary'];

export function parseQuery(search: string): PreviewQuery {
  const parameters = Object.fromEntries(new URLSearchParams(search));
  const result = v.safeParse(querySchema, parameters);
  if (!result.success) {
    throw new Error(`Invalid query parameter: ${v.summarize(result.issues)}`);
  }
  return result.output;
}

export function formatQuery(query: PreviewQuery): string {
  const entries = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [
      name,
      typeof value === 'object' ? JSON.stringify(value) : String(value),
    ]);
  return `?${new URLSearchParams(entries)}`;
}

export function omitOneTimeParameters(query: PreviewQuery): PreviewQuery {
  return Object.fromEntries(
    Object.entries(query).filter(
      ([name]) => !ONE_TIME_PARAMETERS.includes(name),
    ),
  );
}
