import {runAndSettle} from '../testClock';

/** Makes the next call of `service[methodName]` wait, and returns the function that lets it run. */
export function deferNextCall(service, methodName) {
  const method = service[methodName].bind(service);
  let resumeCall;
  const resumed = new Promise(resolve => {
    resumeCall = resolve;
  });
  jest
    .spyOn(service, methodName)
    .mockImplementationOnce((...args) => resumed.then(() => method(...args)));
  return () => runAndSettle(resumeCall);
}
