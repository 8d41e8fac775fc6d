// Expo's development server calls Promise.withResolvers, and Vitest's reporter calls Map.groupBy.

Promise.withResolvers ??= () => {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) =>
    Object.assign(resolvers, { resolve, reject }),
  );
  return resolvers;
};

Map.groupBy ??= (items, getKey) => {
  const groups = new Map();
  for (const [index, item] of [...items].entries()) {
    const key = getKey(item, index);
    groups.set(key, [...(groups.get(key) ?? []), item]);
  }
  return groups;
};
