export const clock = {title: 'Clock'} as const;
