import { useState } from 'react';

export interface SheetState<Subject> {
  /** Kept after closing, so that the sheet keeps its content while it slides out. */
  subject: Subject | null;
  isVisible: boolean;
  openSheet(subject: Subject): void;
  closeSheet(): void;
}

/** The state of a bottom sheet that asks about one `Subject`. */
export function useSheet<Subject>(): SheetState<Subject> {
  const [subject, setSubject] = useState<Subject | null>(null);
  const [isVisible, setIsVisible] = useState(false);
  return {
    subject,
    isVisible,
    openSheet(nextSubject) {
      setSubject(nextSubject);
      setIsVisible(true);
    },
    closeSheet: () => setIsVisible(false),
  };
}
