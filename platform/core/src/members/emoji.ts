import { countCodePoints, getFirstGrapheme, MAX_LENGTH } from '@withal/common';

// A pictograph, a flag or a keycap. \p{Emoji} would also match plain digits.
const EMOJI_START =
  /\p{Extended_Pictographic}|\p{Regional_Indicator}|[#*\d]\ufe0f?\u20e3/u;

/** Returns the first emoji in text, with its modifiers, or null. */
export const findEmoji = (text: string): string | null => {
  const startIndex = text.search(EMOJI_START);
  if (startIndex === -1) return null;
  const emoji = getFirstGrapheme(text.slice(startIndex));
  return countCodePoints(emoji) <= MAX_LENGTH.emoji ? emoji : null;
};
