/** Text that the operating system shows for the app. */
export const system = {} as const;
