/** Resolves in a later task, so that pending state renders before synchronous work continues. */
export function yieldToUi(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}
