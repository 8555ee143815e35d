export const LOW_SPACE_ADVICE = 'Your phone may be out of space. Free some up and try again.';
