import { advanceTimers, renderApp, screen } from '../support/renderApp';

/** Longer than a sheet's animation, the double-tap guard and the widget's delay. */
const STEP_MILLISECONDS = 600;

/** Launches the app and adds `press`, which presses the named controls in order. */
export async function renderWithSteps(options = {}) {
  const app = await renderApp(options);
  async function press(...names) {
    for (const name of names) {
      const controls = screen.getAllByRole(
        /^(button|checkbox|radio|switch|tab)$/,
        {
          name,
        },
      );
      // A sheet's control follows the screen's control of the same name.
      await app.user.press(controls.at(-1));
      await advanceTimers(STEP_MILLISECONDS);
    }
  }
  return { ...app, press };
}
