export const behaviors = {
  title: '{{name}}’s behaviours',
} as const;
