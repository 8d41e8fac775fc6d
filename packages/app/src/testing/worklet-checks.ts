// Jest and the browser run a worklet as an ordinary function. These checks throw for the captured
// values that fail only on the phone, where a worklet is copied to another runtime.

/** Their Jest mocks are ordinary functions, but on the phone they are worklets. */
const LIBRARY_WORKLET_NAMES = ["scheduleOnRN"];

function isAppWorklet(value) {
  return value?.__initData?.location.includes("node_modules") === false;
}

function isClassInstance(value) {
  return typeof value === "object" && ![undefined, Object, Array].includes(value?.constructor);
}

function checkWorklet(worklet) {
  const { code, location } = worklet.__initData;
  const names = /\[([^\]]*)\]=this\.__closure/.exec(code)?.[1].split(",") ?? [];
  for (const [index, value] of (worklet.__closure ?? []).entries()) {
    const name = names[index];
    if (name === undefined) throw new Error(`the closure names of ${location} cannot be parsed`);
    const prefix = `a worklet in ${location} captures ${name}`;
    const isCalled = new RegExp(`(?<![.\\w])${name}\\(`).test(code);
    if (isCalled && !value?.__workletHash && !LIBRARY_WORKLET_NAMES.includes(name)) {
      throw new Error(`${prefix}, which must be a worklet that is declared above it`);
    }
    if (isClassInstance(value)) throw new Error(`${prefix}, which is a class instance`);
    if (isAppWorklet(value)) checkWorklet(value);
  }
}

function checkHookArguments(parameters) {
  const [options] = parameters;
  if (options.disableReanimated || options.runOnJS) return;
  [...parameters, ...Object.values(options)].filter(isAppWorklet).forEach(checkWorklet);
}

/** Returns `library` with `hookNames` checking the worklets in their arguments and options. */
export function addWorkletChecks(library, hookNames) {
  return new Proxy(library, {
    get(target, name) {
      if (!hookNames.includes(name)) return target[name];
      return (...parameters) => {
        checkHookArguments(parameters);
        // Libraries pass dependency arrays for the web. The phone ignores each with a warning.
        return target[name](
          ...parameters.map((value) => (Array.isArray(value) ? undefined : value)),
        );
      };
    },
  });
}
