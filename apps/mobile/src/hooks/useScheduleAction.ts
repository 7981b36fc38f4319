import { useMutation } from '@tanstack/react-query';

import { useToast } from './useToast';

/** Runs a write that has no form. A failure is shown in a toast; a success refreshes the data. */
export function useScheduleAction() {
  const { showErrorToast } = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: (action: () => Promise<void>) => action(),
    onError: showErrorToast,
  });
  return { runAction: mutate, isPending };
}
