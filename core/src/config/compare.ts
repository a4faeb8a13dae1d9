const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

/** Whether two JSON values are equal, whatever the order of their keys, which PostgreSQL does not keep. */
export const isSame = (one: unknown, other: unknown): boolean =>
  isObject(one) && isObject(other)
    ? Object.keys({ ...one, ...other }).every((key) => isSame(one[key], other[key]))
    : one === other;

/** The fields of `given` that say something else than those of `base`. */
export const departuresFrom = <Given extends object>(base: object, given: Given): Partial<Given> =>
  Object.fromEntries(
    Object.entries(given).filter(
      ([name, value]) => value !== undefined && !isSame(value, Reflect.get(base, name)),
    ),
  ) as Partial<Given>;
