export const breathe = {title: 'Breathe'} as const;
