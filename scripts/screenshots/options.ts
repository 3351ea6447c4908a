import { parseArgs } from 'node:util';
import * as v from 'valibot';

const numberSchema = v.pipe(v.string(), v.transform(Number), v.number());

const optionsSchema = v.object({
  only: v.array(v.string()),
  port: numberSchema,
  locale: v.string(),
  size: v.pipe(v.string(), v.regex(/^\d+x\d+$/)),
  'font-scale': numberSchema,
  scheme: v.array(v.picklist(['light', 'dark'])),
  'full-height': v.boolean(),
});

export type ScreenshotOptions = ReturnType<typeof parseOptions>;

/** `--only` and `--scheme` can be repeated. */
export function parseOptions() {
  const { values } = parseArgs({
    options: {
      only: { type: 'string', multiple: true, default: [''] },
      port: { type: 'string', default: '5180' },
      locale: { type: 'string', default: 'en-GB' },
      size: { type: 'string', default: '390x844' },
      'font-scale': { type: 'string', default: '1' },
      scheme: { type: 'string', multiple: true, default: ['light', 'dark'] },
      'full-height': { type: 'boolean', default: false },
    },
  });
  const options = v.parse(optionsSchema, values);
  const [width = 0, height = 0] = options.size.split('x').map(Number);
  return {
    nameFilters: options.only,
    port: options.port,
    locale: options.locale,
    viewport: { width, height },
    fontScale: options['font-scale'],
    colorSchemes: options.scheme,
    isFullHeight: options['full-height'],
    outputDirectory: `artifacts/screenshots/${options.locale}-${options.size}-x${options['font-scale']}`,
  };
}
