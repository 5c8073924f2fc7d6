import { useIsFocused } from 'expo-router';
import { useState } from 'react';

/**
 * One sheet for all the rows of a list. `subject` stays while the sheet slides away, and the sheet
 * steps aside while another screen is in front.
 */
export function useSheetAbout<Subject>() {
  const [subject, setSubject] = useState<Subject>();
  const [open, setOpen] = useState(false);
  const focused = useIsFocused();
  return {
    subject,
    control: { open: open && focused, onClose: () => setOpen(false) },
    show: (next: Subject) => {
      setSubject(next);
      setOpen(true);
    },
  };
}
