export const postcard = {title: 'Moon Postcard'} as const;
