import { useState } from 'react';
import { useAttemptWrite } from './useAttemptWrite';
import { useFormExit } from './useFormExit';

/**
 * Holds an editor's values. `saveValues` returns a validation problem, or null once it has saved.
 * The form closes only after a successful write, so a failure keeps what the user typed.
 */
export function useForm<Values extends object, Problem>(
  getInitialValues: () => Values,
  saveValues: (values: Values) => Problem | null,
) {
  const attemptWrite = useAttemptWrite();
  const [initialValues] = useState(getInitialValues);
  const [values, setValues] = useState(initialValues);
  const [problem, setProblem] = useState<Problem | null>(null);
  // Compared by content, because a value such as a mood is a new object after every choice.
  const formExit = useFormExit(
    JSON.stringify(values) !== JSON.stringify(initialValues),
  );

  return {
    values,
    problem,
    formExit,
    changeValues(changes: Partial<Values>): void {
      setValues(currentValues => ({ ...currentValues, ...changes }));
      setProblem(null);
    },
    submitForm: () =>
      attemptWrite(() => {
        const saveProblem = saveValues(values);
        setProblem(saveProblem);
        if (saveProblem === null) {
          formExit.exitForm();
        }
      }),
    /** Runs another write, such as a deletion, and closes the form. */
    writeAndExit: (write: () => void) =>
      attemptWrite(() => {
        write();
        formExit.exitForm();
      }),
  };
}
