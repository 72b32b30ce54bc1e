/**
 * Text that the operating system shows for the app. Permission prompts are in
 * Info.plist, and the names of Android's channels in strings.xml.
 */
export const system = {
  recordingMessage: 'Listening for crying. Nothing is recorded.',
} as const;
