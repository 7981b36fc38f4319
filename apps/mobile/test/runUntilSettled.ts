import { act, waitFor } from '@testing-library/react-native';

/** Runs `task` and advances the timers, such as the API client's retry delays, until it has settled. */
export async function runUntilSettled<Result>(
  task: () => Promise<Result>,
): Promise<Result> {
  const onSettled = jest.fn();
  const { result } = await act(async () => ({
    result: task().finally(onSettled),
  }));
  await waitFor(() => expect(onSettled).toHaveBeenCalled());
  return result;
}
