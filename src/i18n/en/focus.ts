export const focus = {title: 'Focus'} as const;
