export const SAVE_FAILED_TOAST = {
  tone: 'danger',
  message: "Couldn't save on this device. Free some space and try again.",
} as const;
