type Method = (...args: never[]) => unknown;

/** A call of one of `Target`'s methods, in a form that can be posted to another thread. */
export type MethodCall<Target> = {
  [Name in keyof Target]: Target[Name] extends Method
    ? { method: Name; args: Parameters<Target[Name]> }
    : never;
}[keyof Target];

export function invokeMethod<Target>(target: Target, call: MethodCall<Target>): unknown {
  return Reflect.apply(target[call.method] as Method, target, call.args);
}
