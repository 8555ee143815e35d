export const LOW_SPACE_ADVICE = 'Your phone may be out of space. Free some up and try again.';

export const UNREADABLE_FILE_TEXT = {
  title: "That file didn't open",
  message: "If it's in cloud storage, download it to this phone and try again.",
};
