import { colorSchema, PALETTE } from '@withal/common';

/** Returns a neutral colour while the typed hex code is incomplete. */
export const getPreviewColor = (colorInput: string): string =>
  colorSchema.safeParse(colorInput).data ?? PALETTE.slate;
