import { useState } from 'react';
import { useAttemptWrite } from './useAttemptWrite';
import { useFormExit } from './useFormExit';

/**
 * Holds an editor's values. `saveValues` returns a validation issue, or null once it has saved.
 * The form closes only after a successful write, so a failure keeps what the user typed.
 */
export function useForm<Values extends object, Issue>(
  getInitialValues: () => Values,
  saveValues: (values: Values) => Issue | null,
) {
  const attemptWrite = useAttemptWrite();
  const [initialValues] = useState(getInitialValues);
  const [values, setValues] = useState(initialValues);
  const [issue, setIssue] = useState<Issue | null>(null);
  // Compared by content, because a value such as a mood is a new object after every choice.
  const formExit = useFormExit(
    JSON.stringify(values) !== JSON.stringify(initialValues),
  );

  return {
    values,
    issue,
    formExit,
    changeValues(changes: Partial<Values>): void {
      setValues(currentValues => ({ ...currentValues, ...changes }));
      setIssue(null);
    },
    submitForm: () =>
      attemptWrite(() => {
        const saveIssue = saveValues(values);
        setIssue(saveIssue);
        if (saveIssue === null) {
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
