import {serializeTask} from './serializeTask';

it('runs once more for all the calls made during a run', async () => {
  const steps = [];
  const runTask = serializeTask(async () => {
    steps.push('start');
    await new Promise(resolve => setTimeout(resolve, 1));
    steps.push('end');
  });
  runTask();
  await Promise.resolve();

  await Promise.all([runTask(), runTask()]);

  expect(steps).toEqual(['start', 'end', 'start', 'end']);
});

it('runs again after a run has failed', async () => {
  const runTask = serializeTask(
    jest.fn().mockRejectedValueOnce(new Error('Failed')).mockResolvedValue(),
  );
  await expect(runTask()).rejects.toThrow('Failed');

  await expect(runTask()).resolves.toBeUndefined();
});
