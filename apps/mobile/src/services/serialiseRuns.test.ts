import { serialiseRuns } from './serialiseRuns';

describe('serialiseRuns', () => {
  it('runs once more for all calls made during a run', async () => {
    const task = jest.fn(async () => {});
    const requestRun = serialiseRuns(task);
    task.mockImplementationOnce(async () => {
      void requestRun();
      void requestRun();
    });

    await requestRun();
    await jest.runAllTimersAsync();

    expect(task).toHaveBeenCalledTimes(2);
  });

  it('runs again after a failure', async () => {
    const requestRun = serialiseRuns(
      jest.fn().mockRejectedValueOnce(new Error('Failed')),
    );
    await Promise.allSettled([requestRun()]);

    await expect(requestRun()).resolves.toBeUndefined();
  });
});
